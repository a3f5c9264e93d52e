import type { Catalogue } from '../en';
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

export const ko: Catalogue = {
  appName: '연락처 이름 정리',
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
