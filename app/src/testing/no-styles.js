// Metro compiles the stylesheet, so `className` has no effect under Jest. Looks are checked in the browser.
module.exports = {};
