import { z } from 'zod';
import { ScribeFailure } from './failure.js';
import { createModelServer } from './modelServer.js';
import {
  briefingFor,
  draftSchemaFor,
  echoesExample,
  transcriptOf,
} from './prompt.js';

const REPLY_SHARE_OF_CONTEXT = 0.4;
/** At zero, a model that fell into a loop would do so on every retry. */
const TEMPERATURE = 0.1;

const replySchema = z.object({
  choices: z
    .array(
      z.object({
        finish_reason: z.enum(['stop', 'length']),
        message: z.object({ content: z.string().nullable() }),
      }),
    )
    .min(1),
});

/** Errs high (English takes about four bytes a token): Ollama drops any excess unseen. */
const estimateTokens = text => Math.ceil(Buffer.byteLength(text) / 3);

function splitIntoParts(passages, tokensPerPart) {
  const parts = [];
  let room = 0;
  for (const passage of passages) {
    const tokens = estimateTokens(transcriptOf([passage]));
    if (tokens > tokensPerPart) {
      throw new ScribeFailure(
        'This note template is too long for the drafting model.',
      );
    }
    if (tokens > room) {
      parts.push([]);
      room = tokensPerPart;
    }
    parts.at(-1).push(passage);
    room -= tokens;
  }
  return parts;
}

function parseDraft(content, draftSchema) {
  try {
    return draftSchema.parse(JSON.parse(content));
  } catch {
    throw new ScribeFailure('The drafting model did not write a usable draft.');
  }
}

export function createDrafter({ url, model, apiKey, contextTokens = 2048 }) {
  const server = createModelServer({ name: 'drafting server', url, apiKey });
  const replyTokens = Math.floor(contextTokens * REPLY_SHARE_OF_CONTEXT);

  async function complete(passages, { briefing, draftSchema, signal }) {
    const body = {
      model,
      temperature: TEMPERATURE,
      max_tokens: replyTokens,
      messages: [
        ...briefing,
        { role: 'user', content: transcriptOf(passages) },
      ],
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'note', schema: z.toJSONSchema(draftSchema) },
      },
    };
    const { choices } = await server.post('/chat/completions', body, {
      replySchema,
      signal,
    });
    return choices[0];
  }

  /** A reply that ran out of room has lost its end, so its part is redone in halves. */
  async function draftPart(passages, request) {
    const reply = await complete(passages, request);
    if (reply.finish_reason === 'length' && passages.length > 1) {
      const middle = Math.ceil(passages.length / 2);
      return [
        ...(await draftPart(passages.slice(0, middle), request)),
        ...(await draftPart(passages.slice(middle), request)),
      ];
    }
    const draft = parseDraft(reply.message.content, request.draftSchema);
    return Object.entries(draft).flatMap(([section, statements]) =>
      statements
        .filter(({ text }) => !echoesExample(text, passages))
        .map(({ text, passages: citations }) => ({
          section,
          text,
          citations,
        })),
    );
  }

  return {
    /**
     * Turns `{number, text}` passages into `{section, text, citations}` statements,
     * and awaits `onProgress(0..1)` after each part.
     */
    async draft({ kind, sections, passages, signal, onProgress }) {
      const briefing = briefingFor({ kind, sections });
      const request = {
        briefing,
        draftSchema: draftSchemaFor(sections),
        signal,
      };
      const parts = splitIntoParts(
        passages,
        contextTokens - replyTokens - estimateTokens(JSON.stringify(briefing)),
      );
      const statements = [];
      for (const [index, part] of parts.entries()) {
        statements.push(...(await draftPart(part, request)));
        await onProgress?.((index + 1) / parts.length);
      }
      return statements;
    },
  };
}
