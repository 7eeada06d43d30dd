import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { html, trustHtml } from 'rifqa-core';
import { renderBrandMarkSvg } from 'rifqa-core/Brand';
import { FileResponse } from '../../../utils/fileResponse.js';
import { renderIcon, renderStarPattern } from './graphics.js';
import { renderProfileMarkdown } from './profileMarkdown.js';
import { PAGE_STRINGS } from './strings.js';

const STYLESHEET = readFileSync(new URL('./publicPage.css', import.meta.url), 'utf8');
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash('sha256').update(STYLESHEET).digest('base64')}'`,
  "img-src 'self'",
  "font-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

function formatDay(day, locale, calendar) {
  const options = { dateStyle: 'long', calendar, numberingSystem: 'latn', timeZone: 'UTC' };
  // The page's font lacks U+02BB, which ICU writes in English Hijri month names.
  return new Date(day).toLocaleDateString(locale, options).replaceAll('\u02bb', '');
}

function renderGovernanceItem(item, slug, strings) {
  const downloadLink = html`<a
    class="download"
    href="/site/${slug}/documents/${item.id}"
    aria-label="${strings.download}: ${item.title}"
    >${renderIcon('download')}<span>${strings.download}</span></a
  >`;
  return html`<li>
    <span class="badge ${item.kind}">${renderIcon(item.kind)}</span>
    <div>
      <strong><bdi>${item.title}</bdi></strong>
      <small>
        ${strings.kinds[item.kind]} ·
        <time datetime="${item.date}">${formatDay(item.date, strings.locale, 'gregory')}</time> ·
        <time datetime="${item.date}"
          >${formatDay(item.date, strings.locale, 'islamic-umalqura')}</time
        >
      </small>
    </div>
    ${item.docUrl && downloadLink}
  </li>`;
}

function renderContactRows({ contactPhone, contactEmail, websiteUrl, address }, strings) {
  const contacts = [
    { name: 'phone', text: contactPhone, url: `tel:${contactPhone}` },
    { name: 'email', text: contactEmail, url: `mailto:${contactEmail}` },
    { name: 'website', text: websiteUrl?.replace(/^https?:\/\//i, ''), url: websiteUrl },
    { name: 'address', text: address },
  ];
  return contacts
    .filter((contact) => contact.text)
    .map(
      ({ name, text, url }) =>
        html`<li>
          <span class="badge">${renderIcon(name)}</span>
          <div>
            <small>${strings[name]}</small>
            ${url ? html`<a href="${url}" dir="ltr">${text}</a>` : html`<bdi>${text}</bdi>`}
          </div>
        </li>`,
    );
}

/** Returns null when there are no `rows`. */
function renderListCard(title, rows) {
  if (rows.length === 0) return null;
  return html`<section class="card">
    <h2>${title}</h2>
    <ul class="rows">
      ${rows}
    </ul>
  </section>`;
}

function renderHeader({ logoUrl, licenceNumber }, name, strings) {
  const { otherLanguage } = strings;
  return html`<header>
    ${renderStarPattern()}
    <nav>
      <a href="?lang=${otherLanguage.code}" lang="${otherLanguage.code}">${otherLanguage.name}</a>
    </nav>
    <div class="logo">
      ${logoUrl ? html`<img src="${logoUrl}" alt="" />` : trustHtml(renderBrandMarkSvg())}
    </div>
    <p class="tagline">${strings.tagline}</p>
    <h1 dir="auto">${name}</h1>
    ${licenceNumber && html`<p class="licence">${strings.licence} <bdi>${licenceNumber}</bdi></p>`}
  </header>`;
}

function renderPage({ association, governanceItems }, language) {
  const strings = PAGE_STRINGS[language];
  const name = (language === 'en' && association.englishName) || association.name;
  const profileMd = (language === 'en' && association.englishProfileMd) || association.profileMd;
  const governanceRows = governanceItems.map((item) =>
    renderGovernanceItem(item, association.slug, strings),
  );

  return html`<!doctype html>
    <html lang="${language}" dir="${strings.direction}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta property="og:title" content="${name}" />
        <meta property="og:description" content="${strings.tagline}" />
        <title>${name}</title>
        <link rel="icon" href="${association.logoUrl ?? '/favicon.png'}" />
        ${trustHtml(`<style>${STYLESHEET}</style>`)}
      </head>
      <body>
        ${renderHeader(association, name, strings)}
        <main>
          <div class="column">
            <section class="card profile">
              <h2>${strings.about}</h2>
              ${renderProfileMarkdown(profileMd || strings.emptyProfile)}
            </section>
            ${renderListCard(strings.governance, governanceRows)}
          </div>
          ${renderListCard(strings.contact, renderContactRows(association, strings))}
        </main>
        <footer>${trustHtml(renderBrandMarkSvg())}${strings.footer}</footer>
      </body>
    </html>`;
}

export function createPageResponse(site, language) {
  return new FileResponse({
    content: String(renderPage(site, language)),
    contentType: 'text/html',
    headers: { 'Content-Security-Policy': CONTENT_SECURITY_POLICY, 'Content-Language': language },
  });
}
