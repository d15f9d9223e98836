import Joi from 'joi';

export const AI_DEADLINE_MS = 30_000;

/** Fields of every request that spends allowance. */
export interface AiRequest {
  /** A UUID. Repeating a request with the same ID is charged once. */
  requestId: string;
  language: 'en' | 'ja';
}

/** A page that web search consulted. */
export interface Source {
  title: string;
  url: string;
}

export const aiRequestKeys = {
  requestId: Joi.string().uuid({ separator: '-', wrapper: false }).required(),
  language: Joi.string().valid('en', 'ja').required(),
};

export const sourcesSchema = Joi.array<Source[]>().items(
  Joi.object({ title: Joi.string().required(), url: Joi.string().uri({ scheme: 'https' }).required() }),
);
