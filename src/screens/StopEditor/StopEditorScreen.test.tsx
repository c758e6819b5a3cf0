import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildDocument, LISBON, MADRID, PORTO } from '../../../test/builders';
import { pressControl, renderTimeline } from '../../../test/renderApp';
import { renderStopEditor, saveStop, tapMap, typeText } from '../../../test/screens/screenSteps';

const SEARCH_LABEL = 'Search for a place or coordinates';

const DOCUMENT = buildDocument([
  { ...LISBON, placeName: 'Lisbon', photoCount: 3 },
  { ...PORTO, placeName: 'Porto' },
]);

async function submitSearch(text) {
  await typeText(SEARCH_LABEL, text);
  await act(async () => fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing'));
}

describe('name', () => {
  test('keeps a name that was typed while the lookup was running', async () => {
    const { map, geocoder } = await renderStopEditor(DOCUMENT);
    geocoder.suspendCalls();
    await tapMap(map, MADRID);
    await waitFor(() => expect(geocoder.calls).toHaveLength(1));
    await typeText('Stop name', 'Home');

    await act(async () => geocoder.resumeCalls());

    expect(screen.getByLabelText('Stop name')).toHaveDisplayValue('Home');
  });

  test('looks up only the last of several quick taps', async () => {
    const { map, geocoder } = await renderStopEditor(DOCUMENT);

    act(() => [PORTO, MADRID].forEach(map.pressMap));

    await screen.findByDisplayValue('Madrid');
    expect(geocoder.calls).toHaveLength(1);
  });

  test('replaces the coordinates with a name when the network returns', async () => {
    const { map, device } = await renderStopEditor(DOCUMENT);
    act(() => device.isOnline.setValue(false));
    await tapMap(map, MADRID);
    await screen.findByText(/We’ll fill in the name/);

    await act(async () => device.isOnline.setValue(true));

    expect(await screen.findByDisplayValue('Madrid')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('sends no request while the user types', async () => {
    const { geocoder } = await renderStopEditor(DOCUMENT);

    await typeText(SEARCH_LABEL, 'Madr');
    await act(() => new Promise((resolve) => setTimeout(resolve, 500)));

    expect(geocoder.calls).toEqual([]);
  });

  test('moves and names the stop after the chosen result', async () => {
    const { loadDocument } = await renderStopEditor(DOCUMENT);
    await submitSearch('Madr');

    await pressControl('Madrid, Spain');
    await saveStop();

    expect((await loadDocument()).journey.stops[0]).toMatchObject({
      placeName: 'Madrid',
      ...MADRID,
    });
  });

  test('says when nothing is found', async () => {
    await renderStopEditor(DOCUMENT);

    await submitSearch('Atlantis');

    expect(await screen.findByText(/Nothing found for “Atlantis”/)).toBeOnTheScreen();
  });

  test('says when the phone is offline', async () => {
    const { device } = await renderStopEditor(DOCUMENT);
    act(() => device.isOnline.setValue(false));

    await submitSearch('Madrid');

    expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  });

  test('accepts typed coordinates while offline', async () => {
    const { device, loadDocument } = await renderStopEditor(DOCUMENT);
    act(() => device.isOnline.setValue(false));

    await submitSearch('40.5 N, 3.25 W');
    await saveStop();

    expect((await loadDocument()).journey.stops[0]).toMatchObject({ lat: 40.5, lon: -3.25 });
  });
});

describe('saving', () => {
  test('never splits an emoji at the caption limit', async () => {
    await renderStopEditor(DOCUMENT);
    const expectedCaption = `${'a'.repeat(79)}👨‍👩‍👧‍👦`;

    await typeText('Caption', `${expectedCaption}🇵🇹`);

    expect(screen.getByLabelText('Caption')).toHaveDisplayValue(expectedCaption);
  });

  test('saves a marker override', async () => {
    const { loadDocument } = await renderStopEditor(DOCUMENT);
    await pressControl('Marker, Same as reel');
    await pressControl('Icons', 'radio');
    await pressControl('Done');

    await saveStop();

    expect((await loadDocument()).journey.stops[0].markerOverride.markerStyle).toBe('icons');
  });

  test('keeps the draft when the user cancels leaving', async () => {
    await renderStopEditor(DOCUMENT);
    await typeText('Caption', 'Trams');
    await pressControl('Back');

    await pressControl('Keep editing');

    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Trams');
  });

  test('saves nothing when the user discards the changes', async () => {
    const { loadDocument } = await renderStopEditor(DOCUMENT);
    await typeText('Caption', 'Trams');
    await pressControl('Back');

    await pressControl('Discard changes');

    await screen.findByRole('button', { name: 'Export' });
    expect((await loadDocument()).journey).toEqual(DOCUMENT.journey);
  });

  test('keeps the draft open when the save fails', async () => {
    const { storage } = await renderStopEditor(DOCUMENT);
    jest.spyOn(storage.projects, 'saveDocument').mockRejectedValue(new Error('disk is full'));
    await typeText('Caption', 'Trams');

    await pressControl('Save stop');

    expect(await screen.findByText(/couldn’t save that change/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Trams');
  });

  test('inserts one stop for a double tap', async () => {
    const { map, loadDocument } = await renderTimeline(DOCUMENT);
    await pressControl('Add where you started');
    await tapMap(map, MADRID);
    const button = screen.getByRole('button', { name: 'Save stop' });

    await act(async () => [1, 2].forEach(() => fireEvent.press(button)));

    await screen.findByText('Stop added');
    expect((await loadDocument()).journey.stops).toHaveLength(3);
  });

  test('restores a deleted stop with Undo', async () => {
    await renderStopEditor(DOCUMENT);
    await pressControl('Delete stop');

    await pressControl('Undo');

    expect(await screen.findByRole('button', { name: /^Stop 1: Lisbon/ })).toBeOnTheScreen();
  });
});
