interface Resource {
  /** Native Skia leaves it off mask filters and paragraph builders, which it garbage-collects. */
  dispose?: () => void;
}

/** Owns Skia objects, so that one call frees them all. */
export interface ResourceScope {
  add<Value extends Resource>(resource: Value): Value;
  dispose(): void;
}

export function createResourceScope(): ResourceScope {
  const resources: Resource[] = [];
  return {
    add(resource) {
      resources.push(resource);
      return resource;
    },
    dispose() {
      for (const resource of resources.splice(0)) resource.dispose?.();
    },
  };
}
