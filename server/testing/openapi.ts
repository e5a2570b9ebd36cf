import swagger from '@fastify/swagger';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import * as z from 'zod';

import { userSchema } from '@gift-discovery/domain/api/accounts';
import { failureSchema } from '@gift-discovery/domain/api/errors';
import { eventOutlineSchema, eventSchema } from '@gift-discovery/domain/api/events';
import { favoriteSchema } from '@gift-discovery/domain/api/favorites';
import { entrySchema, linkSchema } from '@gift-discovery/domain/api/invites';
import { productSchema } from '@gift-discovery/domain/api/products';
import { reactionSchema } from '@gift-discovery/domain/api/reactions';
import { relationSchema } from '@gift-discovery/domain/api/relations';
import { reservationSchema } from '@gift-discovery/domain/api/reservations';
import { suggestionSchema } from '@gift-discovery/domain/api/suggestions';
import { wishSchema } from '@gift-discovery/domain/api/wishlist';

import { version } from '../../package.json';
import type { App } from '../http/route-types';
import type { Json } from './client';

const shapes = {
  Entry: entrySchema,
  Event: eventSchema,
  EventOutline: eventOutlineSchema,
  Failure: failureSchema,
  Favorite: favoriteSchema,
  Link: linkSchema,
  Product: productSchema,
  Reaction: reactionSchema,
  Relation: relationSchema,
  Reservation: reservationSchema,
  Suggestion: suggestionSchema,
  User: userSchema,
  Wish: wishSchema,
};

const schemaRegistry = z.registry<{ id?: string }>();
for (const [id, schema] of Object.entries(shapes)) schemaRegistry.add(schema, { id });

const describeRoute = createJsonSchemaTransform({ schemaRegistry });
const describeShapes = createJsonSchemaTransformObject({ schemaRegistry });

/** Pass it as the app's `prepare`. `app.swagger()` then gives the OpenAPI document. */
export async function describeApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Gift Discovery', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
      security: [{ token: [] }],
    },
    transform: (route) => {
      const response = { ...(route.schema?.response as object), default: failureSchema };
      const security = route.route.config?.admits === 'anyone' ? [] : undefined;
      return describeRoute({ ...route, schema: { ...route.schema, response, security } });
    },
    transformObject: (source) => {
      const document: Json = describeShapes(source);
      for (const id of Object.keys(shapes))
        Reflect.deleteProperty(document.components.schemas, `${id}Input`);
      for (const operation of Object.values<Json>(document.paths).flatMap(Object.values)) {
        const body = operation.requestBody;
        if (body) body.required = 'required' in body.content['application/json'].schema;
        delete operation.responses[204]?.content;
      }
      return document;
    },
  });
}
