import type { SensorType } from '@tracker/core';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Gauge from 'lucide-react-native/icons/gauge';
import Heart from 'lucide-react-native/icons/heart';
import Zap from 'lucide-react-native/icons/zap';
import { SPORT_ICONS } from '../../ui/sport-icons';
import { getSensorKind, type SensorKind } from './sensor-labels';

const SENSOR_ICONS: Record<SensorKind, LucideIcon> = {
  heartRate: Heart,
  power: Zap,
  speedCadence: Gauge,
  footPod: SPORT_ICONS.walk,
  bike: SPORT_ICONS.ride,
  treadmill: SPORT_ICONS.run,
  rower: SPORT_ICONS.row,
  machine: Activity,
};

export function getSensorIcon(types: readonly SensorType[]): LucideIcon {
  return SENSOR_ICONS[getSensorKind(types)];
}
