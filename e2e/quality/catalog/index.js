const path = require('node:path');

const { PROJECT_DIRECTORY } = require('../../support/environment');
const { BACKUP_FILE, LONG_PROJECT_NAME, LONG_THREAD_NAME } = require('./records');
const {
  closeSheet,
  launchEmpty,
  launchWithRecords,
  openSheet,
  pickFile,
  selectTab,
  tapButton,
  tapCheckbox,
  tapRow,
  typeValues,
  waitForText,
} = require('./steps');

const PHOTO_PATH = path.join(PROJECT_DIRECTORY, 'assets', 'icon.png');
const PATTERN_PATH = path.join(PROJECT_DIRECTORY, 'test', 'fixtures', 'samples', 'quirks.oxs');
const PASTED_TABLE = [
  'Brand,Code,Name,Hex,Skeins',
  'DMC,310,Black,#000000,5',
  'DMC,666,Bright Red,#00FF00,1',
  `Acme,12,"${LONG_THREAD_NAME}",,2`,
  'DMC,700,Bright Green,,many',
  'DMC,740,Tangerine,,1',
].join('\n');

const goBack = tapButton('Back');

/**
 * Every screen and sheet, by flow. Each flow maps a state's name to the steps that reach it from
 * the previous state.
 */
const CATALOG = {
  'first launch': {
    'empty Stock': [launchEmpty(), waitForText('No threads yet')],
    'new thread': [tapButton('Add thread'), waitForText('New thread')],
    'invalid thread': [typeValues({ 'Owned skeins': '1.3' }), tapButton('Save')],
    'discard prompt': [openSheet('Back')],
    'empty Add many': [closeSheet('Discard'), tapButton('Add many')],
    'empty Shopping': [goBack, selectTab('Shopping'), waitForText('Nothing to buy')],
    'empty Match': [selectTab('Match'), waitForText('Find your closest color')],
    'empty Projects': [selectTab('Projects'), waitForText('No projects yet')],
    'empty Import pattern': [tapButton('Import pattern'), waitForText('Create project')],
    'new project': [goBack, tapButton('Add project'), waitForText('New project')],
    'empty project': [
      typeValues({ Name: 'Tide pools' }),
      tapButton('Save'),
      waitForText('No requirements yet'),
    ],
  },
  Stock: {
    list: [launchWithRecords('Stock'), waitForText('Anchor 47')],
    'sort and filter': [openSheet('Sort and filter')],
    'color picker': [closeSheet(), openSheet('Find by color')],
    'color search': [closeSheet('Use this color'), waitForText('ΔE00')],
    'missing reference color': [typeValues({ Search: '666' }), waitForText('is not in stock')],
    'no search results': [typeValues({ Search: 'zzz' }), waitForText('No thread matches')],
    'stash overview': [tapButton('Clear'), tapButton('Stash overview'), waitForText('By brand')],
    'color wall': [goBack, tapButton('Show as color wall'), waitForText('×3')],
    selection: [tapButton('Select'), tapButton('Select all'), waitForText('7 selected')],
    'add to project': [openSheet('Add to project')],
    'blocked deletion': [closeSheet(), openSheet('Delete')],
  },
  'a thread': {
    detail: [launchWithRecords('Stock'), tapRow('DMC 310'), waitForText('In projects')],
    'long-named detail': [tapRow(LONG_THREAD_NAME)],
    editor: [tapButton('Edit thread'), waitForText('Delete thread')],
    'rename prompt': [typeValues({ Code: '7043' }), openSheet('Save')],
    'Undo offer': [closeSheet('Follow the thread'), waitForText('Undo')],
  },
  Projects: {
    grid: [launchWithRecords('Projects'), waitForText('Lemon grove')],
    'no project with the status': [tapCheckbox('Paused'), waitForText('Nothing matches')],
    detail: [tapCheckbox('All'), tapRow('Fox in the ferns'), waitForText('Short only')],
    reserve: [openSheet('Reserve')],
    release: [closeSheet(), openSheet('Release')],
    'long-named detail': [closeSheet(), goBack, tapRow(LONG_PROJECT_NAME)],
    'mark consumed': [openSheet('Mark consumed')],
    substitutes: [closeSheet(), openSheet('Substitute')],
    'finish prompt': [closeSheet(), openSheet('Finish project')],
    'delete prompt': [closeSheet(), openSheet('Delete project')],
    editor: [closeSheet(), tapButton('Edit project')],
  },
  'a requirement': {
    editor: [
      launchWithRecords('Projects'),
      tapRow('Fox in the ferns'),
      tapRow('DMC 310'),
      waitForText('Edit requirement'),
    ],
    'new requirement': [goBack, tapButton('Add requirement'), typeValues({ Code: '31' })],
    'thread picker': [openSheet('Choose from stock')],
    'empty thread picker': [typeValues({ Search: 'zzz' }), waitForText('Try another code')],
    estimate: [closeSheet(), openSheet('Estimate from stitches')],
  },
  'Shopping and Match': {
    'shopping list': [launchWithRecords('Shopping'), waitForText('Substitutes could save')],
    'checked row': [tapCheckbox('DMC 321'), waitForText('Receive all checked')],
    matches: [
      selectTab('Match'),
      typeValues({ 'Target hex': '#AA3355' }),
      waitForText('Nearest to buy'),
    ],
    photo: [pickFile('Choose photo', PHOTO_PATH), waitForText('Tap or drag on the photo')],
    'sampled photo': [
      (page) => page.getByRole('img', { name: 'Photo' }).click(),
      waitForText('Match this color'),
    ],
  },
  imports: {
    'pasted table': [
      launchWithRecords('Stock'),
      tapButton('Add many'),
      typeValues({ 'List of threads': PASTED_TABLE }),
      waitForText('Left out: 1'),
    ],
    'column roles': [openSheet(/^Brand: /)],
    'color card': [closeSheet(), openSheet('DMC color card'), tapCheckbox(/^DMC /)],
    'empty color card': [typeValues({ Search: 'zzz' }), waitForText('No color matches')],
    pattern: [
      closeSheet(),
      openSheet('Back'),
      closeSheet('Discard'),
      selectTab('Projects'),
      tapButton('Import pattern'),
      pickFile('Choose file', PATTERN_PATH),
      tapRow('Skein estimates'),
    ],
  },
  Settings: {
    'on Free': [launchEmpty({ photos: 'denied' }), selectTab('Settings')],
    'import prompt': [pickFile('Import JSON', BACKUP_FILE), waitForText('Import this backup?')],
    'import error': [
      closeSheet(),
      pickFile('Import JSON', PATTERN_PATH),
      (page) => page.getByRole('alert').waitFor(),
    ],
    Paywall: [tapButton('Export CSV'), waitForText('Subscribe')],
    Privacy: [tapButton('Privacy')],
    Terms: [goBack, tapButton('Terms')],
    'on Pro': [goBack, tapButton('Subscribe'), waitForText('You are on Pro')],
    'delete all prompt': [openSheet('Delete all data')],
    'denied photo access': [closeSheet(), selectTab('Match'), openSheet('Choose photo')],
  },
  'an unreachable store': {
    Paywall: [
      launchEmpty({ store: 'unreachable' }),
      selectTab('Settings'),
      tapButton('Upgrade to Pro'),
      waitForText('Try again'),
    ],
  },
};

module.exports = { CATALOG };
