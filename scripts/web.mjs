#!/usr/bin/env node
// The server finds the browser app beside it and prints the address of both.
import '../dist/server/main.mjs';
