/** Runs `operation` between the next call of `collection[methodName]` and the delivery of its result, to force a race. */
export function runAfterNextCall(collection, methodName, operation) {
  const method = collection[methodName];
  collection[methodName] = async (...parameters) => {
    collection[methodName] = method;
    const result = await method.apply(collection, parameters);
    await operation();
    return result;
  };
}
