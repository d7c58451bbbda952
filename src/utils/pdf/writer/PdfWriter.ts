import * as fontkit from '@cantoo/fontkit';
import { type PDFContext, PDFDocument, PDFName, type PDFPage, type PDFRef } from '@cantoo/pdf-lib';
import { zlibSync } from 'fflate';

import type { SizeMm } from '../../../types/drawing';
import type { FileService } from '../../../types/services';
import { ContentStream } from './ContentStream';
import { FontSet } from './FontSet';

interface Metadata {
  title: string;
  author: string | undefined;
  language: string;
}

const POINTS_PER_MM = 72 / 25.4;
/** A form is clipped to its box, and a line along its edge extends beyond its size. */
const FORM_MARGIN_MM = 5;
/** pdf-lib yields after this many objects. On a phone each yield waits for the next frame. */
const OBJECTS_PER_TICK = 500;
/** pdf-lib's `flateStream` always uses level 6, at which compression dominates an export. */
const COMPRESSION_LEVEL = 1;

/** Writes one PDF file with pdf-lib. */
export class PdfWriter {
  private readonly formNamesByKey = new Map<string, string>();
  private readonly formRefsByName = new Map<string, PDFRef>();
  private readonly fontResourcesRef: PDFRef;

  private constructor(
    private readonly document: PDFDocument,
    readonly fonts: FontSet,
  ) {
    this.fontResourcesRef = document.context.register(document.context.obj(fonts.getResources()));
  }

  static async createWriter(
    { title, author, language }: Metadata,
    readFont: FileService['readFont'],
  ): Promise<PdfWriter> {
    const document = await PDFDocument.create();
    document.registerFontkit(fontkit);
    document.setCreator('Loomplan');
    document.setTitle(title);
    document.setLanguage(language);
    if (author) document.setAuthor(author);
    return new PdfWriter(document, await FontSet.embedFonts(document, readFont));
  }

  createContent(): ContentStream {
    return new ContentStream(this.fonts);
  }

  /**
   * Returns the name of a form XObject, a drawing that is stored once however many pages show it.
   * `drawForm` runs once for each `key` and returns the size of what it drew.
   */
  defineForm(key: string, drawForm: (content: ContentStream) => SizeMm): string {
    const existingName = this.formNamesByKey.get(key);
    if (existingName) return existingName;

    const content = this.createContent();
    const { widthMm, heightMm } = drawForm(content);
    const formRef = this.registerStream(content.toString(), {
      Type: 'XObject',
      Subtype: 'Form',
      BBox: [-FORM_MARGIN_MM, -FORM_MARGIN_MM, widthMm + FORM_MARGIN_MM, heightMm + FORM_MARGIN_MM],
      Resources: {
        Font: this.fontResourcesRef,
        XObject: Object.fromEntries(this.listFormRefs(content)),
      },
    });
    const name = `Form${this.formNamesByKey.size}`;
    this.formNamesByKey.set(key, name);
    this.formRefsByName.set(name, formRef);
    return name;
  }

  addPage({ widthMm, heightMm }: SizeMm): PDFPage {
    const page = this.document.addPage([widthMm * POINTS_PER_MM, heightMm * POINTS_PER_MM]);
    page.node.set(PDFName.Resources, this.document.context.obj({ Font: this.fontResourcesRef }));
    return page;
  }

  appendContent(page: PDFPage, content: ContentStream): void {
    for (const [name, formRef] of this.listFormRefs(content)) {
      page.node.setXObject(PDFName.of(name), formRef);
    }
    // Millimetres from the top left corner, with round line joins.
    const initialState = `${POINTS_PER_MM} 0 0 ${-POINTS_PER_MM} 0 ${page.getHeight()} cm 1 j`;
    page.node.addContentStream(
      this.registerStream(`q ${initialState}\n${content.toString()}\nQ\n`),
    );
  }

  saveFile(): Promise<Uint8Array> {
    return this.document.save({ useObjectStreams: false, objectsPerTick: OBJECTS_PER_TICK });
  }

  private listFormRefs({ formNames }: ContentStream): [string, PDFRef][] {
    return Array.from(formNames, (name) => {
      const formRef = this.formRefsByName.get(name);
      if (!formRef) throw new Error(`content uses the undefined form ${name}`);
      return [name, formRef];
    });
  }

  private registerStream(operators: string, entries?: Parameters<PDFContext['stream']>[1]): PDFRef {
    const { context } = this.document;
    const bytes = zlibSync(new TextEncoder().encode(operators), { level: COMPRESSION_LEVEL });
    return context.register(context.stream(bytes, { ...entries, Filter: 'FlateDecode' }));
  }
}
