// Jest awaits the function that a setup file exports, before it loads the test file.
module.exports = require('../../../server/test/support/waitForStableDate').waitForStableDate;
