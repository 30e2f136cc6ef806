import {
  chooseFile,
  createTextFile,
  demoUsers,
  expect,
  fillField,
  LONG_NAME,
  pressButton,
  scene,
} from '../support/screenshots';

const HEADER = 'Name,Number,E-mail,Hire date,Role,Cost centre\n';
const FIRST_ROW = 'Inês Brandão,007,ines@example.com,2022-05-09,employee,410\n';

const IMPORT_FILES = {
  'import preview': `${HEADER}${FIRST_ROW}Søren Dahl,012,soren@example.com,28/10/2021,manager,410`,
  'import question': `${HEADER}Søren Dahl,012,soren@example.com,03/04/2021,manager,410`,
  'import errors': `${HEADER}${FIRST_ROW}Søren Dahl,012,soren@,31/02/2021,chief,410`,
};

scene('employees', async ({ page, signIn, openAdminRow, t }) => {
  await signIn(demoUsers.hr);
  await openAdminRow(t('organization:home.employees'));
  await expect(page.getByText(/@/).first()).toBeVisible();
});

scene('invites', async ({ firm, page, signIn, openAdminRow, t }) => {
  await firm.inviteEmployee({
    fullName: LONG_NAME,
    roles: ['manager', 'hr'],
    phone: '+351 21 555 0107',
  });
  await signIn(firm.owner);
  await openAdminRow(t('organization:home.employees'));
  await expect(page.getByText(t('people:invite.resend'))).toBeVisible();
});

scene('editor', async ({ page, signIn, openAdminRow, t }) => {
  await signIn(demoUsers.hr);
  await openAdminRow(t('organization:home.employees'));
  await pressButton(page, t('people:list.add'));
  await expect(page.getByText(t('people:editor.emailHint'))).toBeVisible();
});

scene('editor with errors', async ({ page, signIn, openAdminRow, t }) => {
  await signIn(demoUsers.hr);
  await openAdminRow(t('organization:home.employees'));
  await pressButton(page, t('people:list.add'));
  await fillField(page, t('people:fields.email'), 'ines@');
  await pressButton(page, t('actions.save'));
  await expect(page.getByText(t('validation.email'))).toBeVisible();
});

scene('editor of an invited person', async ({ firm, page, signIn, openAdminRow, t }) => {
  await firm.inviteEmployee({ fullName: LONG_NAME });
  await signIn(firm.owner);
  await openAdminRow(t('organization:home.employees'));
  await page.getByText(LONG_NAME).click();
  await expect(page.getByText(t('people:editor.editTitle'))).toBeVisible();
});

scene('no open invites', async ({ firm, page, signIn, openAdminRow, t }) => {
  await signIn(firm.owner);
  await openAdminRow(t('organization:home.employees'));
  await page.getByRole('radio', { name: t('people:list.invited') }).click();
  await expect(page.getByText(t('people:list.empty.invited.title'))).toBeVisible();
});

scene('permissions list', async ({ page, signIn, openAdminRow, t }) => {
  await signIn(demoUsers.hr);
  await openAdminRow(t('organization:home.permissions'));
  await expect(page.getByRole('button', { name: /·/ }).first()).toBeVisible();
});

scene('deactivation', async ({ firm, project, consultant, page, signIn, openAdminRow, t }) => {
  await firm.createDraftWeek(consultant, project);
  await signIn(firm.owner);
  await openAdminRow(t('organization:home.employees'));
  await pressButton(page, new RegExp(consultant.fullName));
  await page.getByRole('switch').click();
  await pressButton(page, t('actions.save'));
  await expect(page.getByText(t('people:deactivate.effects'))).toBeVisible();
});

scene('permissions', async ({ page, signIn, openAdminRow, t }) => {
  await signIn(demoUsers.hr);
  await openAdminRow(t('organization:home.permissions'));
  await page.getByRole('button', { name: /·/ }).first().click();
  await expect(page.getByText(t('people:roles.hr'))).toBeVisible();
});

scene('import', async ({ page, signIn, openAdminRow, t }) => {
  await signIn(demoUsers.hr);
  await openAdminRow(t('organization:home.employees'));
  await pressButton(page, t('people:import.title'));
  await expect(page.getByText(t('people:import.introTitle'))).toBeVisible();
});

for (const [name, content] of Object.entries(IMPORT_FILES)) {
  scene(name, async ({ page, signIn, openAdminRow, t }) => {
    await signIn(demoUsers.hr);
    await openAdminRow(t('organization:home.employees'));
    await pressButton(page, t('people:import.title'));
    await chooseFile(page, t('people:import.chooseFile'), createTextFile('staff.csv', content));
    await expect(page.getByText('Søren Dahl').first()).toBeVisible();
  });
}
