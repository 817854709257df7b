import { i18n } from "@piljido/mobile/src/i18n/i18n";
import type { SharedLink } from "@piljido/mobile/src/parts";
import { showToast } from "@piljido/mobile/src/stores/toast";

export async function copyLink({ url }: SharedLink): Promise<void> {
  await navigator.clipboard.writeText(url);
  showToast(i18n.language === "ko" ? "링크를 복사했어요" : "Link copied");
}

export function download(name: string, text: string): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}
