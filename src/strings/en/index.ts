import { batch } from './batch';
import { categories } from './categories';
import { clipboard } from './clipboard';
import { common } from './common';
import { contacts } from './contacts';
import { convert } from './convert';
import { editor } from './editor';
import { extraction } from './extraction';
import { history } from './history';
import { settings } from './settings';
import { storage } from './storage';
import { undo } from './undo';

export const en = {
  appName: 'Contact Name Formatter',
  common,
  storage,
  clipboard,
  convert,
  categories,
  editor,
  extraction,
  contacts,
  undo,
  batch,
  history,
  settings,
};

export type Catalogue = typeof en;
