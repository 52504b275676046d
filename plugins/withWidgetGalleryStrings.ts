import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { type ConfigPlugin, withXcodeProject } from 'expo/config-plugins';

import systemStrings from '../src/i18n/systemStrings.json';

const WIDGET_TARGET_NAME = 'ExpoWidgetsTarget';
const CATALOG_FILE_NAME = 'Localizable.xcstrings';

/** The methods that this plugin calls on the untyped project object of the `xcode` package. */
interface XcodeProject {
  hasFile(filePath: string): object | false;
  findTargetKey(name: string): string;
  findPBXGroupKey(criteria: { name: string }): string;
  generateUuid(): string;
  addFile(filePath: string, groupKey: string, options: { lastKnownFileType: string }): object;
  addBuildPhase(filePaths: string[], type: string, name: string, targetKey: string): void;
  addToPbxBuildFileSection(file: object): void;
  addToPbxResourcesBuildPhase(file: object): void;
  addKnownRegion(locale: string): void;
}

function buildCatalogEntry(field: keyof typeof systemStrings.en.widgetGallery): object {
  const localizations = Object.entries(systemStrings).map(
    ([locale, { widgetGallery }]) =>
      [locale, { stringUnit: { state: 'translated', value: widgetGallery[field] } }] as const,
  );
  return { extractionState: 'manual', localizations: Object.fromEntries(localizations) };
}

/** SwiftUI uses the English literal in the generated widget source as the catalog key. */
function buildStringCatalog(): object {
  const { displayName, description } = systemStrings.en.widgetGallery;
  return {
    version: '1.0',
    sourceLanguage: 'en',
    strings: {
      [displayName]: buildCatalogEntry('displayName'),
      [description]: buildCatalogEntry('description'),
    },
  };
}

function addCatalogToWidgetTarget(project: XcodeProject): void {
  const target = project.findTargetKey(WIDGET_TARGET_NAME);
  const groupKey = project.findPBXGroupKey({ name: WIDGET_TARGET_NAME });
  const file = project.addFile(CATALOG_FILE_NAME, groupKey, {
    lastKnownFileType: 'text.json.xcstrings',
  });
  const buildFile = { ...file, target, uuid: project.generateUuid() };
  project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', target);
  project.addToPbxBuildFileSection(buildFile);
  project.addToPbxResourcesBuildPhase(buildFile);
  for (const locale of Object.keys(systemStrings)) project.addKnownRegion(locale);
}

/** Translates the widget gallery's texts, which expo-widgets accepts in one language only. */
const withWidgetGalleryStrings: ConfigPlugin = (config) =>
  withXcodeProject(config, (projectConfig) => {
    const project = projectConfig.modResults as XcodeProject;
    const { platformProjectRoot } = projectConfig.modRequest;
    writeFileSync(
      path.join(platformProjectRoot, WIDGET_TARGET_NAME, CATALOG_FILE_NAME),
      JSON.stringify(buildStringCatalog(), null, 2),
    );
    if (!project.hasFile(CATALOG_FILE_NAME)) addCatalogToWidgetTarget(project);
    return projectConfig;
  });

export default withWidgetGalleryStrings;
