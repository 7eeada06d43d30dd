import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  detectTextDirection,
  isAllowedLink,
  toggleLinePrefix,
  wrapSelection,
} from 'rifqa-core/Markdown';

const BOLD = { opening: '**', closing: '**', placeholder: 'text' };

test('only web, mail and phone links are allowed', () => {
  const allowedUrls = [
    'https://example.com',
    'HTTP://example.com',
    'mailto:a@example.com',
    'tel:+966500000000',
  ];
  const otherUrls = [
    'javascript:alert(1)',
    'data:text/html,a',
    'rifqa://app/bank',
    'file:///a',
    '//example.com',
    'https://',
  ];
  assert.deepEqual([...allowedUrls, ...otherUrls].filter(isAllowedLink), allowedUrls);
});

test('the first letter sets the direction of a text', () => {
  assert.deepEqual(['3 أيام at camp', '(Trip) رحلة', '١٢:٣٠'].map(detectTextDirection), [
    'rtl',
    'ltr',
    null,
  ]);
});

test('wrapping keeps selected whitespace outside the markers', () => {
  assert.equal(
    wrapSelection('bring water now', { start: 5, end: 12 }, BOLD),
    'bring **water** now',
  );
});

test('wrapping an empty selection inserts the placeholder', () => {
  assert.equal(wrapSelection('bring ', { start: 6, end: 6 }, BOLD), 'bring **text**');
});

test('a line prefix replaces the prefix of each selected line', () => {
  assert.equal(toggleLinePrefix('a\n## b\nc\nd', { start: 5, end: 8 }, '- '), 'a\n- b\n- c\nd');
});

test('a line prefix is removed when the line already has it', () => {
  assert.equal(toggleLinePrefix('- a', { start: 3, end: 3 }, '- '), 'a');
});
