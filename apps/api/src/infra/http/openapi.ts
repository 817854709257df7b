import type { INestApplication } from "@nestjs/common";
import { DocumentBuilder, SwaggerModule } from "@nestjs/swagger";
import type { FastifyRequest } from "fastify";
import { RELEASE } from "./release.js";

const DOCS_PATH = "/docs";

export function isDocsRequest(request: FastifyRequest): boolean {
  return request.url.startsWith(DOCS_PATH);
}

export function addOpenApi(app: INestApplication): void {
  const text = { type: "string" };
  const outline = new DocumentBuilder()
    .setTitle("필지도 API")
    .setDescription(
      "Korea's real property deals by parcel, with renewal zones. A private service that shows public data. Amounts are in won, areas in m² and coordinates in WGS 84.",
    )
    .setVersion(RELEASE)
    .addGlobalResponse({
      status: "default",
      description:
        "A failure. `message` names the parameter or limit at fault.",
      schema: {
        type: "object",
        properties: {
          statusCode: { type: "integer" },
          error: text,
          message: text,
          requestId: text,
        },
      },
    })
    .build();
  SwaggerModule.setup(
    DOCS_PATH,
    app,
    () => SwaggerModule.createDocument(app, outline),
    {
      customSiteTitle: outline.info.title,
      swaggerOptions: { validatorUrl: null },
    },
  );
}
