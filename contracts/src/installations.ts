import Joi from 'joi';

export interface RegistrationRequest {
  installationId: string;
  /** IANA name of the zone whose midnight resets the daily allowance. An unknown name means UTC. */
  timeZone: string;
}

export interface RegistrationResponse {
  token: string;
}

export const registrationRequestSchema = Joi.object<RegistrationRequest, true>({
  installationId: Joi.string().uuid({ separator: '-', wrapper: false }).required(),
  timeZone: Joi.string().max(64).required(),
});

export const registrationResponseSchema = Joi.object<RegistrationResponse, true>({
  token: Joi.string().required(),
});
