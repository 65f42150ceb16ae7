import Joi from 'joi';

export interface StorageSettings {
  ACCOUNT_QUOTA_MB: number;
  DISK_RESERVE_MB: number;
  S3_BUCKET_URL?: string;
  S3_ACCESS_KEY_ID?: string;
  S3_SECRET_ACCESS_KEY?: string;
  S3_REGION: string;
}

export const storageSettings: Joi.SchemaMap<StorageSettings> = {
  ACCOUNT_QUOTA_MB: Joi.number()
    .integer()
    .min(1)
    .default(1000)
    .description('The most that one account may store, words and photos together'),
  DISK_RESERVE_MB: Joi.number()
    .integer()
    .min(0)
    .default(100)
    .description('Free disk space that is kept for signing in and deleting'),
  S3_BUCKET_URL: Joi.string()
    .uri({ scheme: ['http', 'https'] })
    .description('A private S3 bucket for photos, instead of DATA_DIR'),
  S3_ACCESS_KEY_ID: Joi.string().description("The bucket's access key"),
  S3_SECRET_ACCESS_KEY: Joi.string().description("The bucket's secret key"),
  S3_REGION: Joi.string().default('us-east-1').description("The bucket's region"),
};
