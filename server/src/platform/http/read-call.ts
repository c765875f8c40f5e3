import type { Endpoint } from '@market/contract';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { badInput } from './error-reply';
import { invalid, Refused } from './refusals';

export function checked<Shape extends z.ZodType>(shape: Shape, given: unknown): z.output<Shape> {
  const { data, error } = shape.safeParse(given);
  if (error) throw badInput(error);
  return data;
}

async function readUpload(request: FastifyRequest) {
  const fields = new Map<string, unknown>();
  let file: Buffer | undefined;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'file') file = await part.toBuffer();
      else fields.set(part.fieldname, part.value);
    }
  } catch (error) {
    if ((error as { statusCode?: number }).statusCode === 413) throw error;
    throw new Refused(400, 'bad_upload', 'The upload is not complete multipart form data.');
  }
  if (!file?.length) throw invalid({ file: 'Attach a file that is not empty, in the field "file"' }, 400);
  return { file, fields: Object.fromEntries(fields) };
}

const withoutBlanks = (query: unknown) =>
  Object.fromEntries(Object.entries(Object(query)).filter(([, value]) => value !== ''));

/** The request's declared parts, checked and cleaned. */
export async function readCall(request: FastifyRequest, { params, query, body, form }: Endpoint) {
  const upload = form && (await readUpload(request));
  return {
    params: params && checked(params, request.params),
    query: query && checked(query, withoutBlanks(request.query)),
    body: body && checked(body, request.body ?? {}),
    form: form && checked(form, upload?.fields),
    file: upload?.file,
  };
}
