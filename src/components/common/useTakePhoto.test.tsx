import { screen } from '@testing-library/react-native';

import { Button } from '@/components/ui';
import { createDevice, pressButton, renderScreen } from '@dev/testing';

import { useTakePhoto } from './useTakePhoto';

const photo = { uri: 'file:///cache/1.jpg', name: '1.jpg', mimeType: 'image/jpeg', size: 10 };
const onResult = jest.fn();

function PhotoButton() {
  const takePhoto = useTakePhoto();
  return <Button label="Take photo" onPress={() => takePhoto().then(onResult)} />;
}

async function requestPhoto(promptAnswer) {
  const device = createDevice({ promptAnswer, pickedFile: photo });
  await renderScreen(PhotoButton, { device });
  await pressButton('Take photo');
  return device;
}

test('a permitted camera gives the photo', async () => {
  await requestPhoto('granted');
  expect(onResult.mock.calls).toEqual([[photo]]);
});

test('a denied camera gives null and says why', async () => {
  await requestPhoto('denied');
  expect(onResult.mock.calls).toEqual([[null]]);
  expect(screen.getByText('Allow camera access to take a photo.')).toBeOnTheScreen();
});

test('a blocked camera offers the system settings', async () => {
  const device = await requestPhoto('blocked');
  await pressButton('Open settings');
  expect(device.openedSettingsCount).toBe(1);
});
