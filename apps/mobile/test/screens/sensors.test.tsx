import { DAY_MS } from '@tracker/core';
import { act, screen } from '@testing-library/react-native';
import { FAKE_SENSOR_IDS } from '../../dev/fakes/sensor-devices';
import { pairSensor } from '../sensor-actions';
import { launchApp, type TestApp } from '../test-app';
import { advanceTime, fillField, tapControl } from '../user-actions';

async function openSensors(prepareApp?: (app: TestApp) => void) {
  const app = await launchApp({ initialUrl: '/sensors', prepareApp });
  await advanceTime(2000);
  return app;
}

async function openWheelSheet() {
  await openSensors((app) => pairSensor(app, 'speedCadence'));
  await tapControl(/Cadence pod/);
  await tapControl(/Wheel circumference/);
}

describe('pairing', () => {
  it('lists a nearby sensor with its signal strength', async () => {
    await openSensors(({ fakes }) =>
      FAKE_SENSOR_IDS.forEach((id) => fakes.bluetooth.setSensorOn(id, id === 'speedCadence')),
    );
    expect(screen.getByText('Cadence pod 7F3A')).toBeOnTheScreen();
    expect(screen.getByLabelText('Signal 2 of 4')).toBeOnTheScreen();
  });

  it('shows the live value of a sensor after pairing', async () => {
    await openSensors(({ fakes }) => fakes.bluetooth.setEffort({ heartRateBpm: 72 }));
    await tapControl('Pair Chest strap');
    await advanceTime(1000);
    expect(screen.getByRole('button', { name: /Chest strap/ })).toHaveTextContent(
      /Connected · heart rate72bpm/,
    );
  });

  it('identifies a fitness machine when it connects', async () => {
    await openSensors();
    await tapControl('Pair Rower PM5');
    await advanceTime(1000);
    expect(screen.getByText('Connected · rower')).toBeOnTheScreen();
  });

  it('counts a remembered sensor in Settings after a restart', async () => {
    const app = await openSensors();
    await tapControl('Pair Chest strap');
    await app.restartApp({ initialUrl: '/settings' });
    expect(screen.getByText('1 paired')).toBeOnTheScreen();
  });

  it('shows a dash for a sensor that has been silent for over 10 s', async () => {
    const { fakes } = await openSensors((app) => pairSensor(app, 'strap'));
    fakes.bluetooth.setSensorOn('strap', false);
    await advanceTime(12_000);
    expect(screen.getByRole('button', { name: /Chest strap/ })).toHaveTextContent(/Reconnecting.*—/);
  });

  it('offers a forgotten sensor for pairing again', async () => {
    await openSensors((app) => pairSensor(app, 'strap'));
    await tapControl(/Chest strap/);
    await tapControl('Forget this sensor');
    expect(screen.getByRole('button', { name: 'Pair Chest strap' })).toBeOnTheScreen();
  });
});

describe('wheel circumference', () => {
  it('saves the circumference of a tyre size', async () => {
    await openWheelSheet();
    await tapControl('700 × 28', 'radio');
    await tapControl('Save');
    expect(screen.getByText('2,136 mm')).toBeOnTheScreen();
  });

  it('refuses a wheel diameter in inches', async () => {
    await openWheelSheet();
    await fillField('Circumference, mm', '29');
    await tapControl('Save');
    expect(screen.getByText(/in whole millimetres/)).toBeOnTheScreen();
  });
});

describe('unavailable sensors', () => {
  it('asks to turn on Bluetooth and says when each sensor was last seen', async () => {
    await openSensors((app) => {
      pairSensor(app, 'strap', Date.now() - DAY_MS);
      app.fakes.bluetooth.setState('off');
    });
    expect(screen.getByText('Turn on Bluetooth')).toBeOnTheScreen();
    expect(screen.getByText('Last seen yesterday')).toBeOnTheScreen();
  });

  it('offers to continue on a phone without Bluetooth', async () => {
    await openSensors(({ fakes }) => fakes.bluetooth.setState('unsupported'));
    expect(screen.getByText('Bluetooth isn’t available')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue without sensors' })).toBeOnTheScreen();
  });

  it('hides nearby sensors when Bluetooth is turned off', async () => {
    const { fakes } = await openSensors();
    act(() => fakes.bluetooth.setState('off'));
    expect(screen.queryByText('Chest strap')).toBeNull();
  });

  it('scans once a denied permission is granted in the system settings', async () => {
    await openSensors(({ fakes }) => fakes.bluetooth.setState('denied'));
    expect(screen.getByText('Allow Bluetooth access')).toBeOnTheScreen();
    await tapControl('Open Settings');
    await advanceTime(2000);
    expect(screen.getByText('Chest strap')).toBeOnTheScreen();
  });

  it('gives advice when no sensor is in range after 15 s', async () => {
    const { fakes } = await openSensors();
    for (const id of FAKE_SENSOR_IDS) fakes.bluetooth.setSensorOn(id, false);
    await advanceTime(15_000);
    expect(screen.getByText('No sensors found')).toBeOnTheScreen();
    expect(screen.getByText('Check its battery')).toBeOnTheScreen();
  });

  it('retries a scan that failed', async () => {
    await openSensors(({ fakes }) =>
      jest.spyOn(fakes.bluetooth, 'scanForDevices').mockImplementationOnce((_services, { onError }) => {
        onError();
        return () => undefined;
      }),
    );
    await tapControl('Try again');
    await advanceTime(2000);
    expect(screen.getByText('Chest strap')).toBeOnTheScreen();
  });
});
