import { existsSync } from 'node:fs';
import plist from '@expo/plist';
import xcode from 'xcode';
import { version } from '../../package.json';
import { fonts } from '../../src/theme/typography';
import {
  APPLICATION_ID,
  listAssetFiles,
  parseXmlFile,
  readProjectFile,
  resolveProjectPath,
} from './projectFiles';

const PNG_COLOR_TYPE_RGB = 2;

const infoPlist = plist.parse(readProjectFile('ios/Tallybay/Info.plist'));
const project = xcode
  .project(resolveProjectPath('ios/Tallybay.xcodeproj/project.pbxproj'))
  .parseSync();

function removeQuotes(value = '') {
  return value.replaceAll('"', '');
}

function listResourcePaths() {
  const { PBXBuildFile, PBXFileReference, PBXGroup } =
    project.hash.project.objects;
  return project.pbxResourcesBuildPhaseObj().files.map(buildFile => {
    const { fileRef } = PBXBuildFile[buildFile.value];
    const group = Object.values(PBXGroup).find(({ children }) =>
      children?.some(child => child.value === fileRef),
    );
    return resolveProjectPath(
      'ios',
      removeQuotes(group.path),
      removeQuotes(PBXFileReference[fileRef].path),
    );
  });
}

function readImageHeaders(imageSetName) {
  const directory = `ios/Tallybay/Images.xcassets/${imageSetName}`;
  const { images } = JSON.parse(readProjectFile(`${directory}/Contents.json`));
  return images.map(({ filename }) => {
    const png = readProjectFile(`${directory}/${filename}`, null);
    return { width: png.readUInt32BE(16), colorType: png.readUInt8(25) };
  });
}

test('is named Tallybay', () => {
  expect(infoPlist.CFBundleDisplayName).toBe('Tallybay');
});

test.each(['Debug', 'Release'])(
  'has the bundle identifier in %s',
  configuration => {
    const identifier = project.getBuildProperty(
      'PRODUCT_BUNDLE_IDENTIFIER',
      configuration,
    );
    expect(removeQuotes(identifier)).toBe(APPLICATION_ID);
  },
);

test('has the version of package.json', () => {
  expect(infoPlist.CFBundleShortVersionString).toBe(version);
});

test('explains its use of the camera', () => {
  expect(infoPlist.NSCameraUsageDescription).toMatch(/barcodes/);
});

test('compiles the camera permission handler', () => {
  expect(readProjectFile('ios/Podfile')).toMatch(
    /^setup_permissions\(\['Camera'\]\)$/m,
  );
});

test('allows plain HTTP only on the local network', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('uses the scene life cycle', () => {
  const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
  expect(
    UISceneConfigurations.UIWindowSceneSessionRoleApplication,
  ).toMatchObject([{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }]);
});

test('uses the light appearance', () => {
  expect(infoPlist.UIUserInterfaceStyle).toBe('Light');
});

test("registers the icon font and the theme's fonts", () => {
  const families = ['MaterialDesignIcons', ...Object.values(fonts)];
  expect(infoPlist.UIAppFonts).toEqual(
    expect.arrayContaining(families.map(family => `${family}.ttf`)),
  );
});

describe.each(['fonts', 'sounds'])('%s', assetType => {
  test.each(listAssetFiles(assetType))(
    'has %s in the Resources phase',
    fileName => {
      expect(listResourcePaths()).toContain(
        resolveProjectPath('src/assets', assetType, fileName),
      );
    },
  );
});

test('has no missing file in the Resources phase', () => {
  expect(listResourcePaths().filter(filePath => !existsSync(filePath))).toEqual(
    [],
  );
});

test('has a 1024-pixel icon without an alpha channel', () => {
  expect(readImageHeaders('AppIcon.appiconset')).toEqual([
    { width: 1024, colorType: PNG_COLOR_TYPE_RGB },
  ]);
});

test('shows an image from the asset catalog on the launch screen', async () => {
  const storyboard = await parseXmlFile(
    `ios/Tallybay/${infoPlist.UILaunchStoryboardName}.storyboard`,
  );
  const [view] =
    storyboard.scenes[0].scene[0].objects[0].viewController[0].view;
  const imageName = view.subviews[0].imageView[0].$.image;
  expect(readImageHeaders(`${imageName}.imageset`)).toMatchObject([
    { width: 192 },
    { width: 288 },
  ]);
});
