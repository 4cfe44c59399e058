import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addSite, launchApp } from '../support/renderApp';
import { accountRepository } from '../../src/repositories/accountRepository';
import { withGroupHeadings } from '../../src/utils/projectGroups';

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function openAsPlanner(site, address) {
  await accountRepository.connect(site.origin);
  await accountRepository.signIn(site.origin, 'password', site.planner);
  launchApp(address);
}

test('a planner on a tablet makes a project with the system’s pickers', async () => {
  const site = await addSite();
  await openAsPlanner(site, `project-form?buildingId=${site.building.id}`);
  await type('Title', 'Plant room');
  await waitFor(() => {
    const offersTechnician = ({ props }) =>
      props.items.some(({ value }) => value === site.technician.id);
    const picker = screen.UNSAFE_getAllByProps({ useNativeAndroidPickerStyle: false });
    fireEvent(picker.find(offersTechnician), 'valueChange', site.technician.id);
  });
  await press('Planned date');
  const calendar = await waitFor(() => screen.UNSAFE_getByType('DateTimePicker'));
  fireEvent(calendar, 'valueChange', {}, new Date(2031, 2, 4, 23, 30));
  await press('Save');

  expect(await screen.findByText('Has it arrived?')).toBeOnTheScreen();
  const { items } = await site.office.get('/projects', { search: 'Plant room' });
  expect(items).toMatchObject([
    { status: 'assigned', technicianId: site.technician.id, plannedDate: '2031-03-04' },
  ]);
});

test('a planner on a tablet returns a project to Draft from the list', async () => {
  const site = await addSite();
  await openAsPlanner(site, `projects?technicianId=${site.technician.id}`);
  await press('Reassign: Riser sealing');
  await press(/Nobody/, 'radio');
  await press('Reassign');
  expect(await screen.findByText('No projects match')).toBeOnTheScreen();
  expect((await site.office.get(`/projects/${site.project.id}`)).status).toBe('draft');
});

describe('the headings of the Projects list', () => {
  const outline = (projects, order) =>
    withGroupHeadings(projects, order, '2027-01-28')
      .filter((row) => row.projects)
      .map(({ kind, value, projects: own }) => [value ?? kind, own.length]);

  test('by date, the next seven days come before the months', () => {
    const dates = ['2027-01-28', '2027-01-29', '2027-02-04', '2027-02-05', '2028-02-05', null];
    const projects = [
      { plannedDate: '2027-01-27', late: true },
      ...dates.map((plannedDate) => ({ plannedDate })),
      { plannedDate: '2027-01-28', status: 'done' },
    ];
    expect(outline(projects, 'plannedDate')).toEqual([
      ['late', 1],
      ['today', 1],
      ['week', 2],
      ['2027-02', 1],
      ['2028-02', 1],
      ['undated', 1],
      ['done', 1],
    ]);
  });

  test('by technician, two people of one name stay apart', () => {
    const projects = [null, 'a', 'a', 'b'].map((id) => ({
      technicianId: id,
      technicianName: id && 'A Technician',
    }));
    expect(outline(projects, 'technician')).toEqual([
      ['nobody', 1],
      ['a', 2],
      ['b', 1],
    ]);
  });
});
