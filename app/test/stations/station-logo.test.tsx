import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { StationEmblem } from '@/views/stations/station-emblem';

const station = { id: 'a', name: 'Alpha', logoUrl: 'http://127.0.0.1:9/logo' };

test.each([
  [180, 60, true],
  [0, 0, true],
  [16, 16, false],
])('a logo of %i by %i covers a large tile: %s', async (width, height, covers) => {
  await render(<StationEmblem station={station} size={104} />);
  const [logo] = screen.container.queryAll(({ props }) => props.recyclingKey === 'a');
  await fireEvent(logo, 'load', { nativeEvent: { source: { width, height } } });
  expect(StyleSheet.flatten(logo.parent.props.style).opacity !== 0).toBe(covers);
});
