// `npm run check:phone`: all that can be shown of a release without Apple's or Google's tools.
import { rmSync } from 'node:fs';

import { androidSizes, checkBundles } from './bundles';
import { SCRATCH } from './expo';
import { checkNativeProjects } from './native-projects';

rmSync(SCRATCH, { recursive: true, force: true });
checkNativeProjects();
console.log('Both native projects are as they should be, with and without the map and Firebase.');

checkBundles();
console.log('A release needs an https address, and holds nothing from dev/ or test/.');

const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;
const { assets, code, isBytecode } = androidSizes();
console.log(`Android assets: ${megabytes(assets)} (the aim is at most 2.3 MB)`);
console.log(
  isBytecode
    ? `Android bytecode plus assets: ${megabytes(code + assets)} (the aim is at most 6.5 MB)`
    : 'Android bytecode cannot be compiled on this machine.',
);
