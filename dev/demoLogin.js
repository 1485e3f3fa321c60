module.exports = { name: 'Dana Whitfield', email: 'dana@larkspur.example', password: 'Tr4ck-Leads!' };
