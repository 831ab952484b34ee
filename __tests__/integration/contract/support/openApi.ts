import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'yaml';

import { PROJECT_DIRECTORY } from '../../../../dev/utils/paths';

type Operation = {
  /** Absent where the default, a required token, applies. */
  security?: object[];
  requestBody?: { content: Record<string, object> };
};

type OpenApiDocument = {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, { example?: object }> };
};

const openApiDocument: OpenApiDocument = parse(
  readFileSync(path.join(PROJECT_DIRECTORY, 'server/api/openapi.yaml'), 'utf8'),
);

const METHODS = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] as const;

export const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(
  ([pathTemplate, pathItem]) =>
    METHODS.filter(method => method.toLowerCase() in pathItem).map(method => {
      const { security, requestBody } = pathItem[method.toLowerCase()];
      return {
        method,
        pathTemplate,
        requiresToken: !security,
        acceptsToken: security?.length !== 0,
        hasJsonBody: Boolean(requestBody?.content['application/json']),
      };
    }),
);

export const getSchemaExample = (schemaName: string) =>
  openApiDocument.components.schemas[schemaName].example;
