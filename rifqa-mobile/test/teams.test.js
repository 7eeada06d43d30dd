import { screen } from '@testing-library/react-native';
import { commonRefusals } from 'rifqa-core';
import { failWithNetworkError, refuseWith } from './support/fakeAdapter';
import { fillField, pressControl, renderApp } from './support/renderApp';
import { buildPage, buildPerson } from './support/samples';

function renderTeamForm(createTeamHandler) {
  return renderApp({
    person: buildPerson('admin'),
    path: 'teams/edit',
    handlers: { 'GET /teams': buildPage([]), 'POST /teams': createTeamHandler },
  });
}

test('an empty name shows its error at the field and sends nothing', async () => {
  const { server } = await renderTeamForm({});
  await pressControl('Save');
  expect(await screen.findByText('This is required')).toBeOnTheScreen();
  expect(server.findRequests('POST /teams')).toEqual([]);
});

test("the server's field error shows at the field and does not block a second submit", async () => {
  const fields = { name: { code: 'nameTaken' } };
  const { server } = await renderTeamForm(refuseWith(commonRefusals.INVALID_INPUT, { fields }));
  await fillField('Team name', 'Falcons');
  await pressControl('Save');
  expect(await screen.findByText('This name is already used')).toBeOnTheScreen();
  await pressControl('Save');
  expect(server.findRequests('POST /teams')).toHaveLength(2);
});

test('a failed save keeps the typed name', async () => {
  await renderTeamForm(failWithNetworkError);
  await fillField('Team name', 'Falcons');
  await pressControl('Save');
  expect(await screen.findByText(/Cannot reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Team name')).toHaveDisplayValue('Falcons');
});

test('leaving an edited form asks first', async () => {
  await renderTeamForm({});
  await fillField('Team name', 'Falcons');
  await pressControl('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
