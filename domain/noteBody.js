import { cleanHtml, plainTextOf } from './richText.js';

const PREVIEW_CHARACTERS = 140;

export const emptyBodyOf = template =>
  template.sections.map(({ title }) => ({ title, html: '' }));

export const cleanBody = body =>
  body.map(({ title, html }) => ({ title, html: cleanHtml(html) }));

export const isEmptyBody = body => body.every(section => !section.html);

export function isSameBody(first, second) {
  return (
    first.length === second.length &&
    first.every(
      ({ title, html }, index) =>
        title === second[index].title && html === second[index].html,
    )
  );
}

export const findSection = (sections, title) =>
  sections.find(section => section.title === title);

/** The opening words of a note, for lists. */
export function previewOf(body) {
  const html = body.find(section => section.html)?.html ?? '';
  const text = plainTextOf(html).replace(/\n+/g, ' ');
  return [...text].slice(0, PREVIEW_CHARACTERS).join('');
}
