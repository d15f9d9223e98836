import Joi from 'joi';
import { usageSchema, type Usage } from './account';
import { aiRequestKeys, sourcesSchema, type AiRequest, type Source } from './ai-request';

export const MAX_DESCRIPTION_LENGTH = 500;
export const MAX_COMMENT_LENGTH = 200;
export const MAX_COMMENT_COUNT = 10;
export const MAX_EXERCISE_KCAL = 3000;
const MAX_PHOTO_BASE64_LENGTH = 2_000_000;

export const CONFIDENCE_LEVELS = ['low', 'medium', 'high'] as const;
export type Confidence = (typeof CONFIDENCE_LEVELS)[number];

/** Needs `description`, `photoBase64` or both. */
export interface MealEstimateRequest extends AiRequest {
  description?: string;
  /** A JPEG of at most 1024 px on its long side. */
  photoBase64?: string;
  comments: string[];
}

export interface MealEstimate {
  name: string;
  kcal: number;
  proteinG: number;
  fatG: number;
  carbG: number;
  saltG: number;
  confidence: Confidence;
}

export interface MealEstimateResponse {
  estimate: MealEstimate;
  sources: Source[];
  usage: Usage;
}

export interface ExerciseEstimateRequest extends AiRequest {
  name: string;
  durationMinutes: number;
  weightKg: number;
}

export interface ExerciseEstimate {
  /** Active energy only, without the resting energy of the same minutes. */
  kcal: number;
  confidence: Confidence;
}

export interface ExerciseEstimateResponse {
  estimate: ExerciseEstimate;
  usage: Usage;
}

const confidenceSchema = Joi.string().valid(...CONFIDENCE_LEVELS);
const macronutrientSchema = Joi.number().min(0).max(1250);

export const mealEstimateRequestSchema = Joi.object<MealEstimateRequest>({
  ...aiRequestKeys,
  description: Joi.string().max(MAX_DESCRIPTION_LENGTH),
  photoBase64: Joi.string()
    .max(MAX_PHOTO_BASE64_LENGTH)
    .pattern(/^\/9j\/[A-Za-z0-9+/]+={0,2}$/, 'base64 JPEG'),
  comments: Joi.array().items(Joi.string().max(MAX_COMMENT_LENGTH)).max(MAX_COMMENT_COUNT).required(),
}).or('description', 'photoBase64');

export const mealEstimateSchema = Joi.object<MealEstimate>({
  name: Joi.string().required(),
  kcal: Joi.number().integer().min(0).max(5000).required(),
  proteinG: macronutrientSchema.required(),
  fatG: macronutrientSchema.required(),
  carbG: macronutrientSchema.required(),
  saltG: Joi.number().min(0).max(100).required(),
  confidence: confidenceSchema.required(),
});

export const mealEstimateResponseSchema = Joi.object<MealEstimateResponse>({
  estimate: mealEstimateSchema.required(),
  sources: sourcesSchema.required(),
  usage: usageSchema.required(),
});

export const exerciseEstimateRequestSchema = Joi.object<ExerciseEstimateRequest>({
  ...aiRequestKeys,
  name: Joi.string().max(MAX_DESCRIPTION_LENGTH).required(),
  durationMinutes: Joi.number().integer().min(1).max(600).required(),
  weightKg: Joi.number().min(20).max(300).required(),
});

const exerciseEstimateSchema = Joi.object<ExerciseEstimate>({
  kcal: Joi.number().integer().min(0).max(MAX_EXERCISE_KCAL).required(),
  confidence: confidenceSchema.required(),
});

export const exerciseEstimateResponseSchema = Joi.object<ExerciseEstimateResponse>({
  estimate: exerciseEstimateSchema.required(),
  usage: usageSchema.required(),
});
