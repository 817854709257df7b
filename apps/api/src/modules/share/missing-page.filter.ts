import {
  BadRequestException,
  Catch,
  NotFoundException,
  type ArgumentsHost,
  type ExceptionFilter,
} from "@nestjs/common";
import type { FastifyReply, FastifyRequest } from "fastify";
import { PAGE_HEADERS } from "./page-style.js";
import { renderPage } from "./page.js";
import { WORDING } from "./wording.js";

/** A person follows these links, so a dead or mangled one gets a page, not JSON. */
@Catch(NotFoundException, BadRequestException)
export class MissingPageFilter implements ExceptionFilter {
  catch(_error: unknown, host: ArgumentsHost): void {
    const http = host.switchToHttp();
    const { query } =
      http.getRequest<FastifyRequest<{ Querystring: { lang?: unknown } }>>();
    const language = query.lang === "en" ? "en" : "ko";
    const { gone, goneHint } = WORDING[language];
    const page = renderPage(
      { title: gone, subtitle: goneHint, figures: [] },
      { language, path: "", publicUrl: null, isSample: false },
    );
    http
      .getResponse<FastifyReply>()
      .code(404)
      .headers(PAGE_HEADERS)
      .header("cache-control", "no-store")
      .send(page);
  }
}
