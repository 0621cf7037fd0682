import { GPX_TOO_LARGE, MAX_GPX_BYTES } from '@cwg/contracts';
import { DecodeStream } from 'encoding-sniffer';
import { pipeline } from 'node:stream/promises';
import { Parser } from 'saxen';
import { ApiError } from '../../http/api-error';
import { nextTurn } from '../turns';
import { GpxContent, invalid, type Gpx } from './gpx-content';
import { openingProblem } from './other-formats';

/** The parser holds an unfinished tag, text or comment in memory and scans it again each chunk. */
const MAX_CHARS_BETWEEN_TAGS = 2 * 1024 * 1024;
/** Few enough for a server that has just started, and not yet compiled the parser. */
const CHARS_PER_TURN = 16 * 1024;
/** XML allows spaces round an attribute's equals sign, and saxen does not. */
const SPACED_COORDINATE = /(lat|lon)(?:\s+=\s*|=\s+)(?=["'])/g;

async function* withinLimit(bytes: AsyncIterable<Uint8Array>): AsyncIterable<Uint8Array> {
  let size = 0;
  for await (const chunk of bytes) {
    size += chunk.length;
    if (size > MAX_GPX_BYTES) throw new ApiError('too_large', GPX_TOO_LARGE);
    yield chunk;
  }
}

/** A fast upload arrives megabytes at a time; other requests get their turn in between. */
async function* inTurns(chunks: AsyncIterable<string>): AsyncIterable<string> {
  for await (const chunk of chunks) {
    for (let at = 0; at < chunk.length; at += CHARS_PER_TURN) {
      await nextTurn();
      yield chunk.slice(at, at + CHARS_PER_TURN);
    }
  }
}

async function parse(chunks: AsyncIterable<string>): Promise<Gpx> {
  const content = new GpxContent();
  let sinceTag = 0;
  let ended = false;
  const parser = new Parser()
    .on('openTag', (tag, attributes) => {
      sinceTag = 0;
      content.open(tag, attributes);
    })
    .on('closeTag', () => content.close())
    .on('text', (text) => content.text(text))
    .on('cdata', (text) => content.literalText(text))
    .on('attention', (declaration) => {
      if (!declaration.includes('<!ENTITY')) return;
      throw invalid('This file declares XML entities, which GPX does not use. Export it again.');
    })
    .on('error', ({ message }) => {
      throw invalid(
        ended
          ? 'This file is cut off before its end. Download or export it again.'
          : `This file is damaged (${message}). Export it again.`,
      );
    });

  let started = false;
  let unfinished = '';
  const feed = (chunk: string): void => {
    const problem = started ? null : openingProblem(chunk);
    if (problem) throw invalid(problem);
    started ||= chunk.trim() !== '';

    // saxen misreads a ">" in an attribute that a chunk cuts in two, so it gets whole tags only.
    const lastTag = chunk.lastIndexOf('<');
    sinceTag += chunk.length;
    if (lastTag < 0) unfinished += chunk;
    else {
      parser.write((unfinished + chunk.slice(0, lastTag)).replace(SPACED_COORDINATE, '$1='));
      unfinished = chunk.slice(lastTag);
    }
    if (sinceTag > MAX_CHARS_BETWEEN_TAGS) {
      throw invalid('This file holds a single tag or text of over 2 MB. Export it without that.');
    }
  };

  // A refused file is still read to its end: a phone that is cut off in mid-upload sees no answer.
  let refusal: unknown;
  for await (const chunk of chunks) {
    try {
      if (!refusal) feed(chunk);
    } catch (error) {
      refusal = error;
    }
  }
  if (refusal) throw refusal;
  if (!started) throw invalid('This file is empty. Download or export it again.');
  ended = true;
  parser.write(unfinished).end();
  return content.result();
}

export function readGpx(bytes: AsyncIterable<Uint8Array>): Promise<Gpx> {
  return pipeline(
    withinLimit(bytes),
    new DecodeStream({ defaultEncoding: 'utf-8' }),
    inTurns,
    parse,
  );
}
