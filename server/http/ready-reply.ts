import { createHash } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';

import { SECOND } from '@contract/uk-time';

// A rough cost for the objects and the cache key around a body.
const OVERHEAD_BYTES = 600;
const PLAIN_BODY_BYTES = 4_000_000;

/** A JSON body that is encoded once, however many people ask for it. */
export interface ReadyReply {
  gzipped: Uint8Array;
  tag: string;
}

/** Sends a body that any HTTP cache may keep for `life` milliseconds. */
export type ReplySender = (
  reply: FastifyReply,
  ready: ReadyReply,
  life: number,
) => FastifyReply;

export function encodeReply(body: object): ReadyReply {
  const json = JSON.stringify(body);
  const digest = createHash('sha256').update(json).digest('base64url');
  return {
    // Copied, because zlib returns a view that keeps its 16 KB block alive.
    gzipped: new Uint8Array(gzipSync(json, { level: 9 })),
    tag: `"${digest.slice(0, 12)}"`,
  };
}

/** What it costs to keep a reply in memory. */
export function bytesOf(ready: ReadyReply): number {
  return ready.gzipped.length + OVERHEAD_BYTES;
}

/** Nearly every client takes gzip, so few plain bodies are kept. */
export function createReplySender(): ReplySender {
  const plainBodies = new LRUCache<ReadyReply, Uint8Array>({
    maxSize: PLAIN_BODY_BYTES,
    sizeCalculation: (plain, ready) => plain.length + bytesOf(ready),
    memoMethod: ({ gzipped }) => new Uint8Array(gunzipSync(gzipped)),
  });

  return (reply, ready, life) => {
    const { headers } = reply.request;
    reply
      .header('cache-control', `public, max-age=${Math.floor(life / SECOND)}`)
      .header('etag', `W/${ready.tag}`)
      .header('vary', 'accept-encoding');

    if (headers['if-none-match']?.includes(ready.tag)) {
      return reply.code(304).send();
    }
    reply.header('content-type', 'application/json');
    return negotiate(headers['accept-encoding'] ?? '', ['gzip'])
      ? reply.header('content-encoding', 'gzip').send(ready.gzipped)
      : reply.send(plainBodies.memo(ready));
  };
}
