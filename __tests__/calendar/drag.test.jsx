import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Dimensions } from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import Draggable from '../../src/screens/calendar/grid/Draggable';
import { MINUTE_HEIGHT } from '../../src/screens/calendar/grid/measures';
import { openApp, press } from '../support';
import { at, clinicWithVisit, savedVisits } from '../support/visits';

const FRAMES = 60;

function drag(visit, { minutes = 0, across = 0 }) {
  const frames = Array.from({ length: FRAMES + 1 }, (_, frame) => ({
    translationX: (across * frame) / FRAMES,
    translationY: (minutes * MINUTE_HEIGHT * frame) / FRAMES,
  }));
  return act(async () =>
    fireGestureHandler(getByGestureTestId(`drag ${visit.id}`), frames),
  );
}

async function openCalendar({ owner }) {
  await openApp(owner, { route: 'Calendar' });
  await screen.findByLabelText(/11:00 to 11:50/);
}

test('a dragged visit moves to the nearest quarter hour once confirmed', async () => {
  const clinic = await clinicWithVisit('2027-01-06 11:00');
  await openCalendar(clinic);

  await drag(clinic.visit, { minutes: 94 });
  await press('Move visit');
  await screen.findByText('Visit moved');

  expect(await savedVisits(clinic)).toMatchObject([
    { start: at('2027-01-06 12:30') },
  ]);
});

test('a dragged visit goes back when the move is declined', async () => {
  const clinic = await clinicWithVisit('2027-01-06 11:00');
  await openCalendar(clinic);

  await drag(clinic.visit, { minutes: 60 });
  await press('Leave it where it was');

  expect(await screen.findByLabelText(/11:00 to 11:50/)).toBeOnTheScreen();
  expect(await savedVisits(clinic)).toEqual([clinic.visit]);
});

test('a visit dragged to a colleague’s column becomes theirs', async () => {
  const clinic = await clinicWithVisit('2027-01-06 11:00');
  const colleague = await clinic.addMember('practitioner');
  await openCalendar(clinic);

  await drag(clinic.visit, { across: Dimensions.get('window').width / 2 });
  await press('Move visit');
  await screen.findByText('Visit moved');

  expect(await savedVisits(clinic)).toMatchObject([
    { memberId: colleague.id, start: clinic.visit.start },
  ]);
});

test('a drag onto another visit is saved once its clash is accepted', async () => {
  const clinic = await clinicWithVisit('2027-01-06 11:00');
  await clinic.addVisit(clinic.owner, clinic.client, {
    start: at('2027-01-06 13:00'),
  });
  await openCalendar(clinic);

  await drag(clinic.visit, { minutes: 120 });
  await press('Move visit');
  await press('Book anyway');

  expect(await screen.findByText('Visit moved')).toBeOnTheScreen();
});

test('the frames of a drag render nothing', async () => {
  const onRender = jest.fn();
  const onDrop = jest.fn();
  const block = { visit: { id: 'any' }, columnIndex: 0, from: 600, frame: {} };
  const grid = { columns: [{}], columnWidth: 300 };
  render(
    <Profiler id="block" onRender={onRender}>
      <Draggable block={block} grid={grid} enabled onDrop={onDrop} />
    </Profiler>,
  );
  onRender.mockClear();

  await drag(block.visit, { minutes: 120 });

  expect(onDrop.mock.calls).toEqual([[{ columnIndex: 0, minute: 720 }]]);
  expect(onRender).not.toHaveBeenCalled();
});
