import { html, trustHtml } from 'rifqa-core';
import { BRAND_COLORS, renderBrandMarkSvg } from 'rifqa-core/Brand';
import { LEDGER_DIRECTIONS } from 'rifqa-core/Finance';
import { translateCityName } from 'rifqa-core/Seasons';
import { createFormatters } from '../../services/formatters';
import { i18n } from '../../services/i18n';
import { REPORT_CSS } from './reportStyles';

const MAX_BAR_HEIGHT_MM = 34;
const MAX_LABELLED_BARS = 31;

/** Renders one tile for each of `keys` in `figures`, labelled `reports.figures.<key>`. */
function renderTiles({ t }, figures, keys, formatValue) {
  const tiles = keys.map(
    (key) => html`<div><b>${formatValue(figures[key])}</b>${t(`reports.figures.${key}`)}</div>`,
  );
  return html`<div class="tiles">${tiles}</div>`;
}

function renderTable({ t }, columnKeys, rows) {
  if (rows.length === 0) return null;
  const renderRow = (cells) =>
    html`<tr>
      ${cells.map((cell) => html`<td><bdi>${cell}</bdi></td>`)}
    </tr>`;
  return html`<table>
    <thead>
      <tr>
        ${columnKeys.map((key) => html`<th>${t(`reports.columns.${key}`)}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

function renderHeader({ t, formatDay, formatHijriDay, language }, season, associationName) {
  return html`<header>
    <div>
      <p><bdi>${associationName}</bdi> · ${t('reports.seasonReport')}</p>
      <h1><bdi>${season.name}</bdi></h1>
      <p>
        <bdi>${translateCityName(season.city, language)}</bdi> · ${formatDay(season.startDate)} –
        ${formatDay(season.endDate)}
      </p>
      <p>${formatHijriDay(season.startDate)} – ${formatHijriDay(season.endDate)}</p>
    </div>
    ${trustHtml(renderBrandMarkSvg({ starColor: BRAND_COLORS.white, figureColor: BRAND_COLORS.teal }))}
  </header>`;
}

function renderSummary(locale, report) {
  const { attendanceDays } = report;
  const totalPresent = attendanceDays.reduce((total, day) => total + day.presentCount, 0);
  const figures = {
    ...report,
    dailyAverage: Math.round(totalPresent / Math.max(attendanceDays.length, 1)),
  };
  return [
    ['studentCount', 'supervisorCount', 'heldActivityCount', 'heldTripCount'],
    ['presenceCount', 'dailyAverage', 'honourCount', 'certificateCount'],
  ].map((keys) => renderTiles(locale, figures, keys, locale.formatInteger));
}

function renderAttendance({ formatDay }, { attendanceDays: days }) {
  if (days.length === 0) return null;
  const peakCount = Math.max(...days.map((day) => day.presentCount));
  const bars = days.map(({ presentCount }) => {
    const label = days.length <= MAX_LABELLED_BARS ? presentCount : null;
    return html`<div>
      ${label}<i style="height: ${(presentCount / peakCount) * MAX_BAR_HEIGHT_MM}mm"></i>
    </div>`;
  });
  return html`<div class="chart">${bars}</div>
    <div class="axis">
      <span>${formatDay(days[0].date)}</span><span>${formatDay(days.at(-1).date)}</span>
    </div>`;
}

function renderTeams(locale, { teams, leagueTable }) {
  const rows = teams.map((team) => {
    const standing = leagueTable.find(({ teamId }) => teamId === team.id);
    return [team.name, team.rank, locale.formatInteger(team.points), standing?.points];
  });
  return renderTable(locale, ['team', 'rank', 'points', 'leaguePoints'], rows);
}

function renderCoins(locale, { coins }) {
  return renderTiles(
    locale,
    coins,
    ['issued', 'spent', 'fined', 'customs', 'inCirculation'],
    locale.formatInteger,
  );
}

function renderFinance(locale, { finance }) {
  const { t, formatRiyals } = locale;
  const totalKeys = ['income', 'outgoing', 'balance'];
  const fundRows = finance.funds.map((total) => [
    t(`finance.funds.${total.fund}`),
    ...totalKeys.map((key) => formatRiyals(total[key])),
  ]);
  const categoryTables = LEDGER_DIRECTIONS.map((direction) => {
    const rows = finance.categories
      .filter((total) => total.direction === direction)
      .map(({ category, amount }) => [t(`finance.categories.${category}`), formatRiyals(amount)]);
    return renderTable(locale, ['category', direction], rows);
  });
  return [
    renderTiles(locale, finance, totalKeys, formatRiyals),
    renderTable(locale, ['fund', ...totalKeys], fundRows),
    ...categoryTables,
  ];
}

function renderCommittees(locale, { finance }) {
  const rows = finance.committees.map(({ name, budgetMoney, spent, pending, remaining }) => [
    name,
    ...[budgetMoney, spent, pending, remaining].map(locale.formatRiyals),
  ]);
  return renderTable(locale, ['committee', 'budget', 'spent', 'pending', 'remaining'], rows);
}

const SECTION_RENDERERS = {
  summary: renderSummary,
  attendance: renderAttendance,
  teams: renderTeams,
  coins: renderCoins,
  finance: renderFinance,
  committees: renderCommittees,
};

/** Returns the season report as a document for printDocument.js. It names no child. */
export function buildReportDocument({ report, associationName, language }) {
  const t = i18n.getFixedT(language);
  const locale = { t, language, ...createFormatters(language, report.season.timezone) };
  const sections = Object.entries(SECTION_RENDERERS).map(([key, renderSection]) => {
    const content = renderSection(locale, report);
    return (
      content &&
      html`<section>
        <h2>${t(`reports.sections.${key}`)}</h2>
        ${content}
      </section>`
    );
  });
  const footer = t('reports.footer', { date: locale.formatDay(locale.getDay(report.createdAt)) });
  return {
    title: `${t('reports.seasonReport')} - ${report.season.name}`,
    language,
    css: REPORT_CSS,
    body: html`${renderHeader(locale, report.season, associationName)} ${sections}
      <footer>${footer}</footer>`,
  };
}
