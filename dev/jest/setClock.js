const START_TIME = Date.UTC(2030, 0, 1);

/** Fixes `Date.now` at an offset from a constant time, until `jest.restoreAllMocks`. */
function setClock({ days = 0, minutes = 0 }) {
  jest.spyOn(Date, 'now').mockReturnValue(START_TIME + days * 86_400_000 + minutes * 60_000);
}

module.exports = { setClock };
