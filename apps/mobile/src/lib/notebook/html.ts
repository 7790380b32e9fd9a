/** A note's HTML: paragraphs with bold, italic, headings, lists and highlight, and nothing else. */
import { decodeHTML } from 'entities/decode';
import { escapeUTF8 } from 'entities/escape';
import filterHtml from 'xss';

const blocks = ['p', 'br', 'h1', 'h2', 'h3', 'ul', 'ol', 'li'];
const marks = ['strong', 'b', 'em', 'i', 'mark'];

const noteFormats = {
  allowList: {
    ...Object.fromEntries([...blocks, ...marks].map(tag => [tag, []])),
    ol: ['start'],
  },
  stripIgnoreTag: true,
  stripIgnoreTagBody: ['script', 'style'],
  css: false,
};

/** Drops every other tag and attribute, and keeps the text that they held. */
export function cleanNoteHtml(html: string): string {
  return filterHtml(html, noteFormats);
}

/** Text as it must be written inside a note's HTML, line breaks included. */
export function textToHtml(text: string): string {
  return escapeUTF8(text).replace(/\r\n?|\n/g, '<br>');
}

const blockTag = new RegExp(`</?(?:${blocks.join('|')})\\b[^>]*>`, 'g');

/** The words of clean HTML, a line for each block. There, every `<` starts a tag. */
export function htmlToText(cleanHtml: string): string {
  return decodeHTML(cleanHtml.replace(blockTag, '\n').replace(/<[^>]*>/g, ''))
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean)
    .join('\n');
}
