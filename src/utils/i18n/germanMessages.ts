import about from '../../../assets/locales/de/about.json';
import catalogue from '../../../assets/locales/de/catalogue.json';
import common from '../../../assets/locales/de/common.json';
import editor from '../../../assets/locales/de/editor.json';
import files from '../../../assets/locales/de/files.json';
import input from '../../../assets/locales/de/input.json';
import inspector from '../../../assets/locales/de/inspector.json';
import install from '../../../assets/locales/de/install.json';
import lists from '../../../assets/locales/de/lists.json';
import live from '../../../assets/locales/de/live.json';
import pdf from '../../../assets/locales/de/pdf.json';
import problems from '../../../assets/locales/de/problems.json';
import rack from '../../../assets/locales/de/rack.json';
import rules from '../../../assets/locales/de/rules.json';
import settings from '../../../assets/locales/de/settings.json';
import setups from '../../../assets/locales/de/setups.json';
import signalPath from '../../../assets/locales/de/signalPath.json';
import stock from '../../../assets/locales/de/stock.json';
import sync from '../../../assets/locales/de/sync.json';
import templates from '../../../assets/locales/de/templates.json';
import wiring from '../../../assets/locales/de/wiring.json';
import workspace from '../../../assets/locales/de/workspace.json';

export const GERMAN_MESSAGES = {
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
