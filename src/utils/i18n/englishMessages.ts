import about from '../../../assets/locales/en/about.json';
import catalogue from '../../../assets/locales/en/catalogue.json';
import common from '../../../assets/locales/en/common.json';
import editor from '../../../assets/locales/en/editor.json';
import files from '../../../assets/locales/en/files.json';
import input from '../../../assets/locales/en/input.json';
import inspector from '../../../assets/locales/en/inspector.json';
import install from '../../../assets/locales/en/install.json';
import lists from '../../../assets/locales/en/lists.json';
import live from '../../../assets/locales/en/live.json';
import pdf from '../../../assets/locales/en/pdf.json';
import problems from '../../../assets/locales/en/problems.json';
import rack from '../../../assets/locales/en/rack.json';
import rules from '../../../assets/locales/en/rules.json';
import settings from '../../../assets/locales/en/settings.json';
import setups from '../../../assets/locales/en/setups.json';
import signalPath from '../../../assets/locales/en/signalPath.json';
import stock from '../../../assets/locales/en/stock.json';
import sync from '../../../assets/locales/en/sync.json';
import templates from '../../../assets/locales/en/templates.json';
import wiring from '../../../assets/locales/en/wiring.json';
import workspace from '../../../assets/locales/en/workspace.json';

export const ENGLISH_MESSAGES = {
  about,
  catalogue,
  common,
  editor,
  files,
  input,
  inspector,
  install,
  lists,
  live,
  pdf,
  problems,
  rack,
  rules,
  settings,
  setups,
  signalPath,
  stock,
  sync,
  templates,
  wiring,
  workspace,
};
