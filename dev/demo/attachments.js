import { buffer } from 'node:stream/consumers';
import { JPEG_MIME, PDF_MIME } from '@chicory/domain/media';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';

const DESK = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
  <rect width="1200" height="900" fill="#E9E2D6"/>
  <rect y="760" width="1200" height="140" fill="#B98F63"/>
  <rect x="90" y="90" width="300" height="330" fill="#BFE0F2" stroke="#FFF" stroke-width="18"/>
  <path d="M240 90v330M90 255h300" stroke="#FFF" stroke-width="10"/>
  <path d="M540 540v270M1080 540v270" stroke="#3D4451" stroke-width="20"/>
  <rect x="490" y="515" width="640" height="30" rx="8" fill="#8A5E3B"/>
  <rect x="700" y="485" width="190" height="30" rx="4" fill="#B5483A"/>
  <rect x="712" y="459" width="170" height="26" rx="4" fill="#E0B04F"/>
  <path d="M797 390v66M745 455h104" stroke="#2B303B" stroke-width="14"/>
  <rect x="640" y="200" width="314" height="196" rx="10" fill="#7FA8D6" stroke="#2B303B" stroke-width="14"/>
  <rect x="520" y="499" width="150" height="16" rx="6" fill="#F7F7F5"/>
  <path d="M1050 450q-70-70-40-150q50 60 40 150q0-110 60-140q10 90-60 140" fill="#4E8A5B"/>
  <path d="M1012 445h78l-12 70h-54z" fill="#C9744C"/>
  <path d="M225 400l25 215h190" fill="none" stroke="#2F5D62" stroke-width="46" stroke-linecap="round" stroke-linejoin="round"/>
  <path d="M335 640v140M240 812l95-34l95 34" fill="none" stroke="#3D4451" stroke-width="18" stroke-linecap="round"/>
</svg>`;

export async function deskPhoto() {
  const bytes = await sharp(Buffer.from(DESK)).jpeg().toBuffer();
  return { mime: JPEG_MIME, bytes };
}

export async function handout(title, points) {
  const pdf = new PDFDocument({ margin: 64 });
  pdf.font('Helvetica-Bold').fontSize(26).text(title).moveDown();
  pdf.font('Helvetica').fontSize(17).list(points, { paragraphGap: 12 });
  pdf.end();
  return { name: `${title}.pdf`, mime: PDF_MIME, bytes: await buffer(pdf) };
}
