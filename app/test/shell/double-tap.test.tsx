import heartIcon from '@iconify-icons/ic/round-favorite';
import { FlashList } from '@shopify/flash-list';
import { render, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Pressable, Text, View } from 'react-native';
import { DoubleTapGuard } from '@/shell/double-tap/double-tap-guard';
import { IconButton } from '@/views/controls/icon-button';
import { tap } from '../support/finger';
import { launchApp } from '../support/launch-app';
import { eventually, sleep } from '../support/phone';
import { press } from '../support/press';
import { startServers } from '../support/servers';

const AT_ONCE = { afterMs: 120 };
const button = (name, scope = screen) => eventually(() => scope.getByRole('button', { name }));

describe('in the app', () => {
  beforeEach(async () => {
    await startServers({ stations: { a: {}, b: {}, c: {} } });
    await launchApp();
  });

  test('a double tap on a heart removes one favourite, though the next slides under it', async () => {
    await press('Add Stand-in a to favourites');
    await press('Add Stand-in b to favourites');
    const row = within(await eventually(() => screen.getByTestId('favourites')));
    const next = await button('Remove Stand-in b from favourites', row);

    await tap(await button('Remove Stand-in a from favourites', row));
    await button('Add Stand-in a to favourites');
    await tap(next, AT_ONCE);
    await sleep(300);
    expect(screen.queryByRole('button', { name: 'Add Stand-in b to favourites' })).toBeNull();
  });

  test('Next, Next goes two stations on', async () => {
    const shows = (name) =>
      eventually(() => expect(screen.getByTestId('mini-player-station')).toHaveTextContent(name));
    await press('Stand-in a');
    await tap(await button('Next station'));
    await shows('Stand-in b');
    await tap(await button('Next station'), AT_ONCE);
    await shows('Stand-in c');
  });

  test('a double tap that opens a sheet chooses nothing in it', async () => {
    await press('Settings');
    await tap(await button(/^Theme/));
    await tap(await eventually(() => screen.getByRole('radio', { name: 'Dark' })), AT_ONCE);
    await sleep(300);
    expect(screen.getByRole('radio', { name: 'Same as device' })).toBeChecked();
  });
});

describe('in a list that recycles its cells', () => {
  let pressed;

  function List({ afterPress }) {
    const [names, setNames] = useState(['A', 'B']);
    const choose = (name) => {
      pressed.push(name);
      setNames(afterPress);
    };
    const renderItem = ({ item }) => (
      <View>
        <Pressable role="button" aria-label={`Play ${item}`} onPress={() => choose(item)}>
          <Text>Name {item}</Text>
          <Text>Detail {item}</Text>
        </Pressable>
        <IconButton glyph={heartIcon} label={`Keep ${item}`} onPress={() => choose(item)} />
      </View>
    );
    return <FlashList data={names} keyExtractor={String} renderItem={renderItem} />;
  }

  async function showList(afterPress = ['A', 'B']) {
    pressed = [];
    await render(<List afterPress={afterPress} />, { wrapper: DoubleTapGuard });
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  }

  test.each(['Play', 'Keep'])('"%s" is another control once its cell is reused', async (verb) => {
    await showList(['C', 'D']);
    const control = await button(`${verb} A`);
    await tap(control);
    await eventually(() => expect(control).toHaveAccessibleName(/[CD]$/));
    await tap(control, AT_ONCE);
    await tap(control, AT_ONCE);
    expect(pressed).toEqual(['A']);
  });

  test('a second tap counts on any part of the same control', async () => {
    await showList();
    await tap(await eventually(() => screen.getByText('Name A')));
    await tap(screen.getByText('Detail A'), AT_ONCE);
    await tap(await button('Play A'), AT_ONCE);
    expect(pressed).toEqual(['A', 'A', 'A']);
  });

  test.each([
    ['after a pause', {}, { afterMs: 350 }, ['A', 'B']],
    ['at once, a control further along', {}, { ...AT_ONCE, x: 148 }, ['A', 'B']],
    ['at once, where a swipe ended', { slideBy: 90 }, { ...AT_ONCE, x: 190 }, ['B']],
  ])('another control takes a tap %s', async (_when, first, second, expected) => {
    await showList();
    await tap(await button('Play A'), first);
    await tap(await button('Play B'), second);
    expect(pressed).toEqual(expected);
  });
});
