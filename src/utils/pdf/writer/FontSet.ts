import type { PDFDocument, PDFFont, PDFRef } from '@cantoo/pdf-lib';

import type { FontName, TextStyle } from '../../../types/pdf';
import type { FileService } from '../../../types/services';

const FONT_FILE_NAMES: Record<FontName, string> = {
  sans: 'IBMPlexSans-Regular.ttf',
  sansBold: 'IBMPlexSans-SemiBold.ttf',
  mono: 'IBMPlexMono-Regular.ttf',
  monoBold: 'IBMPlexMono-SemiBold.ttf',
};
const REPLACEMENT_CHARACTER = '?';

interface Glyph {
  fontName: FontName;
  /** The glyph's code, escaped for a PDF literal string. */
  code: string;
  widthEm: number;
}

interface EncodedText {
  /** Selects the fonts, at size 1, and shows the glyphs. */
  operators: string;
  widthEm: number;
}

interface EmbeddedFont {
  pdfFont: PDFFont;
  codePoints: ReadonlySet<number | undefined>;
  glyphs: Map<string, Glyph>;
  encodedTexts: Map<string, EncodedText>;
}

/** Returns ASCII only, so that encoding a content stream as UTF-8 keeps every byte. */
function escapeBytes(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes).replace(
    /[()\\\r\x80-\xff]/g,
    (character) => `\\${character.charCodeAt(0).toString(8).padStart(3, '0')}`,
  );
}

/**
 * The embedded fonts of one file. fontkit's text layout is too slow to run for every cell, so it
 * runs once for each character, and texts are assembled from those glyphs without ligatures.
 */
export class FontSet {
  private constructor(private readonly fonts: Record<FontName, EmbeddedFont>) {}

  static async embedFonts(
    document: PDFDocument,
    readFont: FileService['readFont'],
  ): Promise<FontSet> {
    const embedFont = async (fontName: FontName): Promise<EmbeddedFont> => {
      const bytes = await readFont(FONT_FILE_NAMES[fontName]);
      const pdfFont = await document.embedFont(bytes, { subset: true });
      const codePoints = new Set(pdfFont.getCharacterSet());
      return { pdfFont, codePoints, glyphs: new Map(), encodedTexts: new Map() };
    };
    return new FontSet({
      sans: await embedFont('sans'),
      sansBold: await embedFont('sansBold'),
      mono: await embedFont('mono'),
      monoBold: await embedFont('monoBold'),
    });
  }

  /** Returns the `Font` entry of a resource dictionary. */
  getResources(): Record<string, PDFRef> {
    return Object.fromEntries(
      Object.entries(this.fonts).map(([fontName, { pdfFont }]) => [fontName, pdfFont.ref]),
    );
  }

  measureTextMm(text: string, { fontName, sizeMm }: TextStyle): number {
    return this.encodeText(text, fontName).widthEm * sizeMm;
  }

  encodeText(text: string, fontName: FontName): EncodedText {
    const { encodedTexts, glyphs } = this.fonts[fontName];
    const cachedText = encodedTexts.get(text);
    if (cachedText) return cachedText;

    let currentFontName = fontName;
    let operators = `/${fontName} 1 Tf(`;
    let widthEm = 0;
    for (const character of text.normalize()) {
      const glyph = glyphs.get(character) ?? this.addGlyph(character, fontName);
      if (glyph.fontName !== currentFontName) operators += `)Tj/${glyph.fontName} 1 Tf(`;
      currentFontName = glyph.fontName;
      operators += glyph.code;
      widthEm += glyph.widthEm;
    }
    const encodedText = { operators: `${operators})Tj`, widthEm };
    encodedTexts.set(text, encodedText);
    return encodedText;
  }

  private addGlyph(character: string, fontName: FontName): Glyph {
    const glyph = this.createGlyph(character, fontName);
    this.fonts[fontName].glyphs.set(character, glyph);
    return glyph;
  }

  /** Plex Mono lacks some characters of Plex Sans, such as Ω. */
  private createGlyph(character: string, fontName: FontName): Glyph {
    const { pdfFont, codePoints } = this.fonts[fontName];
    if (!codePoints.has(character.codePointAt(0))) {
      return this.createGlyph(fontName === 'sans' ? REPLACEMENT_CHARACTER : character, 'sans');
    }
    return {
      fontName,
      code: escapeBytes(pdfFont.encodeText(character).asBytes()),
      widthEm: pdfFont.widthOfTextAtSize(character, 1),
    };
  }
}
