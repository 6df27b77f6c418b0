import {
  LocationOdometer,
  MAX_FIX_ACCURACY_M,
  SECOND_MS,
  type CardioMovement,
  type Sport,
  type TrackPoint,
} from '@tracker/core';
import type { Unsubscribe } from '../../../platform/emitter';
import type { LocationPermission, TrackingMode } from '../../../platform/location-tracker';
import type { Services } from '../../../platform/services';

const FIX_TIMEOUT_MS = 5 * SECOND_MS;
const MAX_STRONG_ACCURACY_M = 12;

export type LocationServices = Pick<Services, 'appLifecycle' | 'barometer' | 'clock' | 'locationTracker'>;

export type GpsSignal = 'searching' | 'weak' | 'strong';

/** Tracks location for one outdoor recording, and follows changes of the permission. */
export class LocationFeed {
  /** Null until the first check has finished. */
  permission: LocationPermission | null = null;
  mode: TrackingMode | null = null;
  readonly odometer: LocationOdometer;
  private lastFix = { receivedAt: -Infinity, accuracyM: Infinity };
  private checkedAt = 0;
  private pendingCheck = Promise.resolve();
  private isClosed = false;
  private readonly subscriptions: Unsubscribe[];

  constructor(
    private readonly sport: Sport,
    private readonly services: LocationServices,
    private readonly onMovements: (movements: CardioMovement[]) => void,
  ) {
    const { appLifecycle, barometer, clock, locationTracker } = services;
    this.odometer = new LocationOdometer(sport);
    this.subscriptions = [
      barometer.subscribe((pressureHpa) => this.odometer.addPressure(clock.getNow(), pressureHpa)),
      locationTracker.subscribe((points) => this.addPoints(points)),
      appLifecycle.subscribe((isForeground) => {
        if (!isForeground) return;
        // The system can stop the service without notice, so tracking without fixes is started again.
        if (clock.getNow() - this.lastFix.receivedAt >= FIX_TIMEOUT_MS) this.mode = null;
        this.scheduleCheck();
      }),
    ];
    this.scheduleCheck();
  }

  getSignal(now: number): GpsSignal {
    const { receivedAt, accuracyM } = this.lastFix;
    if (now - receivedAt > FIX_TIMEOUT_MS || accuracyM > MAX_FIX_ACCURACY_M) return 'searching';
    return accuracyM <= MAX_STRONG_ACCURACY_M ? 'strong' : 'weak';
  }

  /** Location can be switched on or off without the app leaving the foreground; missing fixes are the only sign. */
  checkIfSilent(now: number): void {
    if (now - Math.max(this.lastFix.receivedAt, this.checkedAt) >= FIX_TIMEOUT_MS) this.scheduleCheck();
  }

  close(): void {
    this.isClosed = true;
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.scheduleCheck();
  }

  private addPoints(points: readonly TrackPoint[]): void {
    this.lastFix = { receivedAt: this.services.clock.getNow(), accuracyM: points.at(-1)?.accuracyM ?? 0 };
    this.onMovements(points.flatMap((point) => this.odometer.addPoint(point) ?? []));
  }

  /** Checks run in sequence, so that a stop cannot overtake the start before it. */
  private scheduleCheck(): void {
    this.checkedAt = this.services.clock.getNow();
    this.pendingCheck = this.pendingCheck
      .then(() => this.reconcileTracking())
      .catch((error: unknown) => console.warn('Starting or stopping location tracking failed', error));
  }

  private async reconcileTracking(): Promise<void> {
    const { locationTracker } = this.services;
    if (!this.isClosed) this.permission = await locationTracker.getPermission();
    if (this.isClosed || this.permission !== 'precise') {
      this.mode = null;
      await locationTracker.stopTracking();
    } else if (this.mode !== 'background') {
      this.mode = await locationTracker.startTracking(this.sport);
    }
  }
}
