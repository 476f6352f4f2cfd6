import OpenAI from 'openai';
import * as z from 'zod';
import type { Config } from '../config';
import { aiError } from './ai-errors';

export interface Message {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

// The client trusts the provider to answer in this shape.
const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({
        content: z.string().nullish(),
        refusal: z.string().nullish()
      })
    })
  )
});

/** Some open models put their reasoning before the answer. */
const REASONING = /^\s*<think>.*?<\/think>/s;

/** The configured model, or undefined while AI is not set up. */
export function connectProvider(config: Config, warn: (text: string) => void) {
  const { AI_BASE_URL, AI_MODEL: model, AI_API_KEY } = config;
  if (!AI_BASE_URL || !model) return undefined;

  // Whatever is left unsaid here, the client takes from OPENAI_* variables meant for another vendor.
  const client = new OpenAI({
    baseURL: AI_BASE_URL,
    apiKey: AI_API_KEY ?? 'none',
    adminAPIKey: null,
    organization: null,
    project: null,
    defaultHeaders: {
      authorization: AI_API_KEY ? `Bearer ${AI_API_KEY}` : null
    },
    logLevel: 'off',
    maxRetries: 0
  });

  async function ask(messages: Message[], model: string) {
    // The client's own timeout ends with the headers, and would miss a stalled body.
    const signal = AbortSignal.timeout(config.AI_TIMEOUT_MS);
    try {
      return await client.chat.completions.create(
        { model, messages },
        { signal }
      );
    } catch (error) {
      if (signal.aborted) throw aiError('ai_timeout');
      // The provider's message may quote the key or the user's text.
      const status: unknown = error instanceof OpenAI.APIError && error.status;
      warn(
        `the AI provider failed: ${status ? `HTTP ${status}` : 'no readable answer'}`
      );
      throw aiError(status === 429 ? 'ai_busy' : 'ai_failed');
    }
  }

  return {
    model,
    async complete(messages: Message[]) {
      const completion = completionSchema.safeParse(await ask(messages, model));
      const { message, finish_reason } = completion.data?.choices[0] ?? {};
      if (message?.refusal || finish_reason === 'content_filter') {
        throw aiError('ai_declined');
      }
      if (!message?.content) throw aiError('ai_bad_answer');
      return message.content.replace(REASONING, '');
    }
  };
}
