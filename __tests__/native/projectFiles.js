import { readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
// The package's browser build, which Jest would pick, expects a DOM.
import { parse as parsePlist } from 'plist/lib/parse';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tag => tag === 'uses-permission',
});

export const readText = path => readFileSync(path, 'utf8');
export const readXml = path => xmlParser.parse(readText(path));

export const { manifest } = readXml('android/app/src/main/AndroidManifest.xml');
export const infoPlist = parsePlist(readText('ios/Chicory/Info.plist'));
