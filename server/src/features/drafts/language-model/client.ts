import { z } from 'zod';
import { requestFor } from './prompt';
import { type BuiltInWording, mayReword, ModelAnswer, vetAnswer, type Wording } from './wording';

export interface LanguageModelOptions {
  baseUrl: string;
  model: string;
  apiKey?: string;
  timeoutMs?: number;
  /** Told why a draft kept its built-in wording. */
  onFallback?: (cause: string) => void;
}

const MOST_AT_ONCE = 8;
const LARGEST_REPLY_BYTES = 256_000;

const Completion = z.object({
  choices: z.tuple([z.object({ message: z.object({ content: z.string() }) })], z.unknown()),
});

async function textOf(response: Response) {
  const chunks: Uint8Array[] = [];
  let bytes = 0;
  for await (const chunk of response.body ?? []) {
    bytes += chunk.length;
    if (bytes > LARGEST_REPLY_BYTES) throw new Error('The reply is too large');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

/** A client of the operator's own OpenAI-compatible server. */
export function createLanguageModel(options: LanguageModelOptions) {
  const { baseUrl, model, apiKey, timeoutMs = 15_000, onFallback } = options;
  let asking = 0;

  async function ask(photo: Buffer, builtIn: BuiltInWording) {
    const response = await fetch(`${baseUrl.replace(/\/+$/, '')}/chat/completions`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...(apiKey && { authorization: `Bearer ${apiKey}` }) },
      body: JSON.stringify(requestFor(model, photo, builtIn)),
      // Sellers' photos go to the address that the operator gave, and nowhere else.
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    const reply = await textOf(response);
    if (!response.ok) throw new Error(`The server replied ${response.status}: ${reply.slice(0, 200)}`);
    const { content } = Completion.parse(JSON.parse(reply)).choices[0].message;
    // A server that ignores `response_format` may wrap the object in a code fence.
    return ModelAnswer.parse(JSON.parse(content.slice(content.indexOf('{'), content.lastIndexOf('}') + 1)));
  }

  return {
    /** Never rejects: null means that the built-in wording stands. A sure draft keeps its title and category. */
    async reword(photo: Buffer, builtIn: BuiltInWording): Promise<Wording | null> {
      if (!mayReword(builtIn)) return null;
      try {
        if (++asking > MOST_AT_ONCE) throw new Error(`${MOST_AT_ONCE} requests are already waiting`);
        const wording = vetAnswer(await ask(photo, builtIn), builtIn);
        if ('broke' in wording) throw new Error(`The answer ${wording.broke}`);
        return wording;
      } catch (error) {
        onFallback?.(error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message);
        return null;
      } finally {
        asking--;
      }
    },
  };
}
export type LanguageModel = ReturnType<typeof createLanguageModel>;
