import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import version1Settings from '../fixtures/settings-v1.json';
import { createMMKV } from '../support/fake-mmkv';
import { databaseFile } from '../support/fake-sqlite';
import { launchApp } from '../support/launch-app';
import { chooseFromMenu } from '../support/menu';
import { eventually, sleep } from '../support/phone';
import { press } from '../support/press';
import { startServers } from '../support/servers';
import { startServices } from '../support/start-services';

const { DatabaseSync } = process.getBuiltinModule('node:sqlite');
const handleOf = (id) => new RegExp(`^Move Stand-in ${id}`);
const isInOrder = (ids) =>
  eventually(() => {
    const hearts = within(screen.getByTestId('favourites')).getAllByLabelText(/^Remove /);
    const labels = hearts.map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
    expect(labels.map((label) => label.split(' ')[2]).join('')).toBe(ids);
  });

async function launchWithFavourites(ids) {
  const stations = Object.fromEntries([...ids].map((id) => [id, {}]));
  const { standins } = await startServers({ stations, env: { WATCH_MAX_KBPS: '0' } });
  const before = await startServices();
  for (const id of ids) await before.favourites.add(standins[id].station);
  before.quit();
  return launchApp();
}

test('all eight favourites show, and a screen reader puts them in a lasting order', async () => {
  const app = await launchWithFavourites('abcdefgh');
  await press('See all');
  await isInOrder('abcdefgh');

  await chooseFromMenu('Move Stand-in h, 8 of 8', 'Move to top');
  await isInOrder('habcdefg');
  const handle = screen.getByRole('button', { name: handleOf('a') });
  await fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'down' } });
  await isInOrder('hbacdefg');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Stand-in a, 3 of 8');
  const { accessibilityActions } = screen.getByRole('button', { name: handleOf('h') }).props;
  expect(accessibilityActions.map(({ label }) => label)).toEqual(['Move down', 'Move to bottom']);

  await app.unmount();
  await launchApp();
  await isInOrder('hbacdefg');
});

test('a drag moves a favourite, no further than the ends, unless it is cancelled', async () => {
  await launchWithFavourites('abcd');
  await press('See all');
  await eventually(() => screen.getByRole('button', { name: handleOf('a') }));
  const drag = (id, translationY, state = State.END) =>
    fireGestureHandler(getByGestureTestId(`drag-${id}`), [
      { state: State.BEGAN, translationY: 0 },
      { state: State.ACTIVE, translationY: 0 },
      { state: State.ACTIVE, translationY },
      { state, translationY },
    ]);

  drag('a', 2 * 72);
  await isInOrder('bcad');
  drag('d', -5000);
  await isInOrder('dbca');
  drag('b', 72, State.CANCELLED);
  await sleep(300);
  await isInOrder('dbca');
});

test('version 1 favourites open in the language of version 1 settings, and a move loses nothing', async () => {
  const database = new DatabaseSync(databaseFile('user.db'));
  database.exec(readFileSync(join(__dirname, '../fixtures/favourites-v1.sql'), 'utf8'));
  for (const entry of Object.entries(version1Settings))
    createMMKV({ id: 'settings' }).set(...entry);
  const rows = () => database.prepare('SELECT * FROM favourites ORDER BY position').all();
  const [first, second] = rows();
  await startServers({ stations: { a: {} }, env: { WATCH_MAX_KBPS: '0' } });
  await launchApp('/favourites');

  await chooseFromMenu('Μετακίνηση: Ράδιο «Κύμα» & φίλοι, 2 από 2', 'Μετακίνηση προς τα πάνω');
  await eventually(() =>
    expect(rows()).toEqual([
      { ...second, position: 0 },
      { ...first, position: 1 },
    ]),
  );
  database.close();
});
