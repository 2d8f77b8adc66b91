import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import { useCameraDevice, usePhotoOutput } from 'react-native-vision-camera';
import '@attendance/client';
import { Touchable } from '../src/components/buttons/Touchable';
import { FrontCamera } from '../src/services/camera';
import { DateTimeTrigger } from '../src/services/datetime';
import { NativeMap } from '../src/services/maps';
import { FileView } from '../src/services/viewer';
import { disk } from './support/disk';
import { isAndroid, on } from './support/platform';

const propsOf = (type: string) => screen.UNSAFE_getByType(type).props;

test('a tap acts at once, so that it cannot undo what is typed after it', () => {
  const onPress = jest.fn();
  render(<Touchable aria-label="Send" onPress={onPress} />);
  fireEvent.press(screen.getByLabelText('Send'), {
    nativeEvent: { locationX: 0, locationY: 0 },
  });
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('the PDF view checks certificates and keeps no cache', () => {
  const file = { uri: 'file:///a.pdf', type: 'application/pdf' };
  render(<FileView file={file} label="Note" />);
  expect(propsOf('Pdf')).toMatchObject({
    trustAllCerts: false,
    source: { cache: false },
  });
});

on('android', () =>
  test('there is no native map without a Google key', () => {
    expect(NativeMap).toBeNull();
  }),
);

on('ios', () =>
  test('the native map shows both the radius and a pin outside it', () => {
    const branch = { lat: -6.2, lng: 106.8, radiusM: 100 };
    const fix = { lat: -6.21, lng: 106.8, accuracyM: 10, at: 0 };
    render(
      <NativeMap branch={branch} fix={fix} accent="#62C268" label="Map" />,
    );
    expect(propsOf('Circle').radius).toBe(100);
    expect(propsOf('MapView').region.latitudeDelta / 2).toBeGreaterThan(0.01);
  }),
);

test.each([
  ['date', '2027-01-20', new Date(2027, 1, 1, 0, 30), '2027-02-01'],
  ['time', '08:00', new Date(2020, 0, 15, 23, 45), '23:45'],
])(
  "a picked %s is the text on the phone's own clock",
  (mode, value, picked, expected) => {
    const onChange = jest.fn();
    render(
      <ThemeProvider value={DefaultTheme}>
        <DateTimeTrigger {...{ mode, value, onChange }} label="Start">
          <Text>{value}</Text>
        </DateTimeTrigger>
      </ThemeProvider>,
    );
    fireEvent.press(screen.getByLabelText('Start'));
    const picker = isAndroid
      ? DateTimePickerAndroid.open.mock.calls[0][0]
      : propsOf('DateTimePicker');
    act(() => picker.onValueChange({}, picked));
    if (!isAndroid) fireEvent.press(screen.getByText('Save'));
    expect(onChange.mock.calls).toEqual([[expected]]);
  },
);

describe('the front camera', () => {
  test('redraws a 12 MP photo as a small mirrored JPEG, which discarding deletes', async () => {
    const small = {
      async saveToTemporaryFileAsync(format) {
        disk.set(`/tmp/shot.${format}`, 1);
        return `/tmp/shot.${format}`;
      },
    };
    const full = {
      width: 3000,
      height: 4000,
      resizeAsync: jest.fn(() => small),
    };
    const photo = { toImageAsync: async () => full, dispose: jest.fn() };
    useCameraDevice.mockReturnValue({ position: 'front' });
    usePhotoOutput.mockReturnValue({ capturePhoto: async () => photo });
    const camera = createRef();
    render(<FrontCamera ref={camera} />);

    const shot = await camera.current.capture();
    expect(useCameraDevice).toHaveBeenCalledWith('front');
    expect(propsOf('Camera').mirrorMode).toBe('on');
    expect(full.resizeAsync).toHaveBeenCalledWith(768, 1024);
    expect(photo.dispose).toHaveBeenCalled();
    expect(shot.upload).toMatchObject({
      uri: 'file:///tmp/shot.jpg',
      type: 'image/jpeg',
    });
    shot.discard();
    expect(disk.size).toBe(0);
  });

  test('is reported missing only after the phone has had time to list it', () => {
    jest.useFakeTimers();
    useCameraDevice.mockReturnValue(undefined);
    const onFault = jest.fn();
    render(<FrontCamera ref={createRef()} onFault={onFault} />);
    expect(onFault).not.toHaveBeenCalled();
    act(() => jest.advanceTimersByTime(3000));
    expect(onFault).toHaveBeenCalledWith('missing');
  });
});
