import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { useOnline } from '../../../context/ConnectivityContext';
import { useMapHealth } from '../../../hooks/near_me/useMapHealth';
import { config } from '../../config';
import { MapCanvas } from '../MapCanvas';
import type { MapCanvasProps } from '../types';

jest.mock('../../config', () => ({ config: {} }));
jest.mock('../../../context/ConnectivityContext', () => ({ useOnline: jest.fn() }));

const { commands } = require('react-native-maps');
const camera = { lat: -16.8, lng: 179.98, zoom: 12 };
const onPin = jest.fn();
const props = {
  camera,
  size: { width: 512, height: 640 },
  markers: [
    {
      id: 'a',
      lat: -16.8,
      lng: -179.98,
      label: 'Shed',
      layer: 1,
      picture: <View testID="picture" />,
      onPress: onPin,
    },
  ],
  ring: { centre: camera, km: 5 },
  townsIn: () => [],
  onLoad: jest.fn(),
  onMove: jest.fn(),
  onPress: jest.fn(),
} satisfies MapCanvasProps;
const map = () => screen.getByTestId('MapView');

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.mocked(useOnline).mockReturnValue(true);
  config.mapsKey = 'a-key';
});

describe("the phone's map", () => {
  beforeEach(() => void render(<MapCanvas {...props} />));

  test("is Google's, dark, with the radius ring and no directions", () => {
    expect(map().props).toMatchObject({
      provider: 'google',
      toolbarEnabled: false,
      customMapStyle: expect.arrayContaining([expect.objectContaining({ featureType: 'water' })]),
      initialCamera: { center: { latitude: -16.8, longitude: 179.98 }, zoom: 12 },
    });
    expect(map().props.showsUserLocation).toBeFalsy();
    expect(screen.getByTestId('Circle').props.radius).toBe(5000);
  });

  test('draws a marker once it is laid out, and not on every frame', () => {
    expect(screen.getByTestId('Marker').props.tracksViewChanges).toBe(false);
    fireEvent(screen.getByTestId('picture'), 'layout');
    jest.runOnlyPendingTimers();
    expect(commands.redraw).toHaveBeenCalledTimes(1);
  });

  test('does not take a tap on a marker for a tap on the ground', () => {
    fireEvent.press(screen.getByTestId('Marker'));
    fireEvent.press(map(), { nativeEvent: { action: 'marker-press' } });
    expect(onPin).toHaveBeenCalledTimes(1);
    expect(props.onPress).not.toHaveBeenCalled();
    fireEvent.press(map(), { nativeEvent: { action: 'press' } });
    expect(props.onPress).toHaveBeenCalledTimes(1);
  });

  test('holds a move until the map is ready for it', () => {
    screen.rerender(<MapCanvas {...props} camera={{ lat: 47, lng: 4, zoom: 9 }} />);
    expect(commands.animateCamera).not.toHaveBeenCalled();
    fireEvent(map(), 'mapReady');
    expect(commands.animateCamera.mock.calls).toMatchObject([
      [{ center: { latitude: 47 }, zoom: 9 }, {}],
    ]);
  });

  test.each([
    ['Android', -179.99, 360 / 2 ** 11 - 360],
    ['iOS', 180.01, 360 / 2 ** 11],
  ])(
    'reads the region that %s reports across the 180th meridian',
    (_, longitude, longitudeDelta) => {
      fireEvent(map(), 'regionChangeComplete', {
        latitude: -16.8,
        latitudeDelta: 0.2,
        longitude,
        longitudeDelta,
      });
      expect(props.onMove).toHaveBeenCalledWith({
        lat: expect.closeTo(-16.8),
        lng: expect.closeTo(-179.99),
        zoom: expect.closeTo(12),
      });
    },
  );
});

describe('a map is mounted', () => {
  function MapOrProblem() {
    const { shown, problem, onLoad, retry } = useMapHealth(true);
    return shown ? (
      <MapCanvas {...props} onLoad={onLoad} />
    ) : (
      <View testID={problem} onTouchEnd={retry} />
    );
  }
  const wait = (seconds: number) => act(() => jest.advanceTimersByTime(seconds * 1000));

  test('never without a key, which would crash the app', () => {
    config.mapsKey = undefined;
    expect(render(<MapOrProblem />).root.props.testID).toBe('noKey');
  });

  test('only while there is a connection', () => {
    jest.mocked(useOnline).mockReturnValue(false);
    expect(render(<MapOrProblem />).root.props.testID).toBe('offline');
    jest.mocked(useOnline).mockReturnValue(true);
    screen.rerender(<MapOrProblem />);
    expect(map()).toBeOnTheScreen();
  });

  test('for ten seconds, unless its tiles are drawn by then', () => {
    render(<MapOrProblem />);
    fireEvent(map(), 'mapReady');
    wait(10);
    fireEvent(screen.getByTestId('notLoaded'), 'touchEnd');
    wait(9);
    fireEvent(map(), 'mapLoaded');
    wait(60);
    expect(map()).toBeOnTheScreen();
  });
});
