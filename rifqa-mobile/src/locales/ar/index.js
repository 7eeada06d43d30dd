import common from './common.json';
import alerts from './alerts.json';
import allowance from './allowance.json';
import attendance from './attendance.json';
import audit from './audit.json';
import auth from './auth.json';
import avatars from './avatars.json';
import bank from './bank.json';
import card from './card.json';
import cardDistribution from './cardDistribution.json';
import certificates from './certificates.json';
import committees from './committees.json';
import compliance from './compliance.json';
import counter from './counter.json';
import excuses from './excuses.json';
import finance from './finance.json';
import followUp from './followUp.json';
import governance from './governance.json';
import guests from './guests.json';
import inbox from './inbox.json';
import league from './league.json';
import news from './news.json';
import overview from './overview.json';
import participants from './participants.json';
import permissions from './permissions.json';
import personalData from './personalData.json';
import prayer from './prayer.json';
import reports from './reports.json';
import rosterImport from './rosterImport.json';
import scan from './scan.json';
import schedule from './schedule.json';
import seasons from './seasons.json';
import settings from './settings.json';
import site from './site.json';
import store from './store.json';
import teams from './teams.json';
import violations from './violations.json';

export const bundles = [
  common,
  alerts,
  allowance,
  attendance,
  audit,
  auth,
  avatars,
  bank,
  card,
  cardDistribution,
  certificates,
  committees,
  compliance,
  counter,
  excuses,
  finance,
  followUp,
  governance,
  guests,
  inbox,
  league,
  news,
  overview,
  participants,
  permissions,
  personalData,
  prayer,
  reports,
  rosterImport,
  scan,
  schedule,
  seasons,
  settings,
  site,
  store,
  teams,
  violations,
];
