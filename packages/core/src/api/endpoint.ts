import { z } from 'zod';

/** One HTTP route, declared once for the server, the client and their tests. */
export interface Endpoint<TInput extends z.ZodType = z.ZodType, TOutput extends z.ZodType = z.ZodType> {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  summary: string;
  /** The JSON body of a POST; otherwise the query string. */
  input: TInput;
  output: TOutput;
}

export const emptySchema = z.object({});

/** The body of every 4xx and 5xx response. */
export const apiErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
