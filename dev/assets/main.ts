import { writeBrand } from "./brand";
import { writeGlyphs } from "./glyphs";
import { writeSprites } from "./sprites";

writeBrand();
writeSprites();
void writeGlyphs();
