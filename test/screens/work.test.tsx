import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { entryRoutes } from '@shoal/core/contract/entries';
import { fireEvent, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { launchCameraAsync } from 'expo-image-picker';
import { Linking, Modal, Platform } from 'react-native';
import { createInMemoryServer } from '../stand-ins/api/server';
import { createAssignmentFixture } from '../support/api-fixtures';
import { day } from '../support/sample-data';
import { renderApp, restartApp } from './support/app';
import { device } from './support/device';
import { enterText, pressAndroidBack, pressButton, runAndFlush, setOnline } from './support/interactions';

const server = createInMemoryServer();
let talent;

beforeEach(async () => {
  ({ talent } = await createAssignmentFixture(server));
  await renderApp(server, talent, '/work');
});

const listTimeEntries = async () => (await talent.call(entryRoutes.listTime, {})).items;
const listExpenses = async () => (await talent.call(entryRoutes.listExpenses, {})).items;

describe('hours', () => {
  async function fillHoursForm(hours) {
    // By label, because each empty day's button also contains the text "Add hours".
    await runAndFlush(() => fireEvent.press(screen.getByLabelText('Add hours')));
    await enterText('Hours', hours);
  }

  async function addHours(hours) {
    await fillHoursForm(hours);
    await pressButton('Save');
  }

  async function selectInSystemPicker(date) {
    if (Platform.OS === 'android') {
      const [{ onValueChange }] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
      return runAndFlush(() => onValueChange({}, date));
    }
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
    return pressButton('Done');
  }

  test('reach the server as submitted once the week is submitted', async () => {
    await addHours('7:30');

    await pressButton('Submit week');
    await pressButton('Submit');

    expect(await listTimeEntries()).toMatchObject([{ hours: '7.50', status: 'submitted' }]);
  });

  test('take the local date that the system picker returns', async () => {
    await fillHoursForm('8');

    await pressButton(/^Date:/);
    await selectInSystemPicker(new Date(`${day(-3)}T23:30`));
    await pressButton('Save');

    expect(await listTimeEntries()).toMatchObject([{ work_date: day(-3) }]);
  });

  test('saved offline count towards the expected pay', async () => {
    await setOnline(false);

    await addHours('7:30');

    expect(screen.getByText('€150.00')).toBeOnTheScreen();
  });

  test('check 6: saved offline sync exactly once on reconnection, and the banner clears', async () => {
    await setOnline(false);
    await addHours('3');
    await addHours('4');
    expect(screen.getByText(/^2 unsynced entries/)).toBeOnTheScreen();

    await setOnline(true);

    expect(await listTimeEntries()).toMatchObject([{ hours: '3.00' }, { hours: '4.00' }]);
    expect(screen.queryByText(/unsynced/)).not.toBeOnTheScreen();
  });

  test('saved offline sync after a restart', async () => {
    await setOnline(false);
    await addHours('3');

    device.isOnline = true;
    await restartApp(server);

    expect(await listTimeEntries()).toMatchObject([{ hours: '3.00' }]);
  });

  if (Platform.OS === 'android') {
    test('are not discarded by the back button without a confirmation', async () => {
      await fillHoursForm('8');

      await pressAndroidBack();
      await pressButton('Keep editing');

      expect(screen.getByDisplayValue('8')).toBeOnTheScreen();
    });
  }

  if (Platform.OS === 'ios') {
    test("are discarded through a confirmation inside the sheet's own modal", async () => {
      await fillHoursForm('8');

      await pressButton('Close');

      expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
      expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
    });
  }
});

describe('an expense', () => {
  async function fillExpenseForm(amount) {
    await pressButton('Add expense');
    await enterText('Amount', amount);
  }

  function setPickedPhoto() {
    const photo = new File(Paths.cache, `${randomUUID()}.jpeg`);
    photo.write('taxi receipt');
    device.pickedAsset = { uri: photo.uri };
    return photo;
  }

  test('is saved with a receipt from the camera', async () => {
    setPickedPhoto();
    await fillExpenseForm('40');

    await pressButton('Camera');
    await pressButton('Save');

    expect(await listExpenses()).toMatchObject([{ amount: '40.00', receipt_url: expect.any(String) }]);
  });

  test('takes a receipt from the gallery while the camera is blocked', async () => {
    device.permissions.camera = 'blocked';
    setPickedPhoto();
    await fillExpenseForm('40');

    await pressButton('Gallery');

    expect(screen.getByRole('button', { name: 'Remove receipt' })).toBeOnTheScreen();
  });

  test('saved offline keeps its receipt outside the cache directory', async () => {
    const cachedPhoto = setPickedPhoto();
    await setOnline(false);
    await fillExpenseForm('40');
    await pressButton('Camera');
    await pressButton('Save');

    cachedPhoto.delete();

    const [storedReceipt] = new Directory(Paths.document, 'receipts').list();
    expect(await storedReceipt.text()).toBe('taxi receipt');
  });

  test('of 20 is saved without a receipt after the camera is denied', async () => {
    device.promptAnswer = 'denied';
    await fillExpenseForm('20');

    await pressButton('Camera');
    await pressButton('Not now');
    await pressButton('Save');

    expect(await listExpenses()).toMatchObject([{ amount: '20.00', receipt_url: null }]);
  });

  test('offers the system settings instead of a blocked camera', async () => {
    device.permissions.camera = 'blocked';
    await fillExpenseForm('40');

    await pressButton('Camera');
    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  test.each(['Camera', 'Gallery', 'PDF'])(
    'check 7: of 40 is blocked after the %s picker is cancelled',
    async (source) => {
      await fillExpenseForm('40');

      await pressButton(source);
      await pressButton('Save');

      expect(screen.getByText('A receipt is required above 25 EUR.')).toBeOnTheScreen();
    },
  );
});
