// Code generated from server/openapi.yaml. DO NOT EDIT.

export const limits = {
  "emailMaxLength": 254,
  "passwordMinLength": 8,
  "passwordMaxBytes": 72,
  "mailCodeLength": 6,
  "nameMinLength": 2,
  "nameMaxLength": 60,
  "taglineMaxLength": 90,
  "cityMaxLength": 100,
  "websiteMaxLength": 200,
  "industryMaxCount": 3,
  "longTextMaxLength": 1000,
  "founderMaxCount": 6,
  "founderNameMaxLength": 60,
  "founderRoleMaxLength": 60,
  "founderBioMaxLength": 300,
  "amountMaxEur": 1000000000,
  "photoMaxCount": 6,
  "imageMaxBytes": 1048576,
  "imageMaxEdgePixels": 1600,
  "keywordMaxLength": 100,
  "filterCountryMaxCount": 30,
  "messageMaxLength": 2000,
  "clientIdMaxLength": 64,
  "reportNoteMaxLength": 1000,
  "pushTokenMaxLength": 4096
} as const;
