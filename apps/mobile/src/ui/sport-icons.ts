import type { Sport } from '@tracker/core';
import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import Footprints from 'lucide-react-native/icons/footprints';
import Kayak from 'lucide-react-native/icons/kayak';
import Mountain from 'lucide-react-native/icons/mountain';
import SportShoe from 'lucide-react-native/icons/sport-shoe';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';

export const SPORT_ICONS: Record<Sport, LucideIcon> = {
  run: SportShoe,
  ride: Bike,
  walk: Footprints,
  hike: Mountain,
  row: Kayak,
  swim: WavesHorizontal,
};
