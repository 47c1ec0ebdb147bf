export { callOverHttp } from '@/dev/logins';
