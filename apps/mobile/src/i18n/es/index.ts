import { account } from './account';
import { common } from './common';
import { editor } from './editor';
import { groups } from './groups';
import { keeping } from './keeping';
import { links } from './links';
import { lists } from './lists';
import { notebook } from './notebook';
import { photos } from './photos';
import { pulpit } from './pulpit';
import { reading } from './reading';
import { scripture } from './scripture';
import { servers } from './servers';
import { study } from './study';
import { sunday } from './sunday';
import { suspension } from './suspension';
import { sync } from './sync';
import { themes } from './themes';
import { tools } from './tools';
import { transfer } from './transfer';

export const es = {
  account,
  common,
  editor,
  groups,
  keeping,
  links,
  lists,
  notebook,
  photos,
  pulpit,
  reading,
  scripture,
  servers,
  study,
  sunday,
  suspension,
  sync,
  themes,
  tools,
  transfer,
};
