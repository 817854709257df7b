import { writeBrand } from "./brand";
import { writeGlyphs } from "./glyphs";
import { writeSharePreview } from "./share-preview";
import { writeSprites } from "./sprites";

writeBrand();
writeSharePreview();
writeSprites();
void writeGlyphs();
